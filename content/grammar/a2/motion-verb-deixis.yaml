id: motion-verb-deixis
level: A2
position: 78
category: verb-constructions
titleZh: 「來」與「去」：ir、venir、llevar、traer
titleEs: Ir o venir, llevar o traer
patterns:
  - "**venir / traer** + 說話者所在處"
  - "**ir / llevar** + 別的地方"
points:
  - 西班牙文以「說話者的位置」為準：朝說話者所在的地方移動用 **venir**，往別的地方移動用 **ir**。人在家裡時會說 Ana **viene** a mi casa，以及 Yo **voy** a casa de Ana。
  - 中文可以站在對方的角度說「我來了」、「我馬上過來」，西班牙文不行。只要是自己往對方那裡移動，就用 **ir**，所以有人叫你或敲門時要回答 ¡Ya **voy**!
  - 帶著東西或人移動也是同樣的道理：「帶來」是 **traer**，「帶去」是 **llevar**。客人問服務生 ¿Me **trae** un café?，吧台後的服務生則回答 Ahora se lo **llevo**。
  - 邀請對方跟自己一起去某處時，常用 **venir**，因為說話者到時候也會在那裡：Voy al cine. ¿**Vienes** conmigo?
  - 注意不規則變化：venir 是 **vengo**、vienes、viene、venimos、venís、vienen；traer 的現在式只有第一人稱單數 **traigo** 不規則。
table:
  columns: [移動方向, 自己移動, 帶人或東西]
  rows:
    - [到說話者這裡, "**venir**", "**traer**"]
    - [到聽話者那裡, "**ir**", "**llevar**"]
    - [到其他地方, "**ir**", "**llevar**"]
examples:
  - es: Estoy en la cocina. ¿Puedes **venir** un momento?
    zh: 我在廚房，你可以過來一下嗎？
  - es: ¿Estáis en la plaza? Ahora mismo **voy**.
    zh: 你們在廣場嗎？我馬上來。
  - es: Perdone, ¿nos **trae** la cuenta, por favor?
    zh: 不好意思，可以麻煩您把帳單拿來給我們嗎？
  - es: Todas las mañanas **llevo** a mis hijos al colegio.
    zh: 我每天早上送孩子去上學。
  - es: Mi abuela **viene** a casa los domingos y siempre **trae** un pastel.
    zh: 我奶奶每個星期天都來家裡，而且總是帶一個蛋糕來。
  - es: Esta tarde **vamos** a la piscina. ¿**Vienes** con nosotros?
    zh: 我們今天下午要去游泳池，你要不要一起來？
mistake:
  incorrect: ¿Estás en tu casa? Salgo de la oficina y vengo allí.
  correct: ¿Estás en tu casa? Salgo de la oficina y voy allí.
  explanation: 中文會順著對方說「我這就過來」，但說話者現在並不在對方家，所以要用 **voy**。
exercises:
  - id: motion-verb-deixis-1
    type: choice
    prompt: Me gusta mucho este parque. ___ aquí todos los días.
    translation: 我很喜歡這座公園，每天都來這裡。
    answer: Vengo
    distractors: [Traigo, Llevo]
    explanation: 說話者此刻就在公園，而且是自己移動，所以用 **vengo**；traigo 和 llevo 表示「帶」，需要有被帶的人或東西。
  - id: motion-verb-deixis-2
    type: choice
    prompt: 你在房間裡，媽媽從廚房叫你過去吃飯。你要回答「來了！」，該怎麼說？
    answer: ¡Ya voy!
    distractors: ["¡Ya vengo!", "¡Ya llevo!"]
    explanation: 你要離開自己的位置，往媽媽那裡移動，所以用 **voy**；vengo 的目的地是自己所在的地方，llevo 則是帶東西過去。
  - id: motion-verb-deixis-3
    type: choice
    prompt: Estoy aquí, en el salón. ¿Me ___ las gafas, por favor?
    translation: 我在客廳這裡，你幫我把眼鏡拿來好嗎？
    answer: traes
    distractors: [llevas, vienes]
    explanation: 把東西帶到說話者這裡用 **traes**；llevas 是帶去別處，vienes 不能接直接受詞。
  - id: motion-verb-deixis-4
    type: choice
    prompt: Mañana voy a Sevilla y quiero ___ té de aquí a mis amigos de allí.
    translation: 我明天要去塞維亞，想帶這裡的茶給那邊的朋友。
    answer: llevar
    distractors: [traer, venir]
    explanation: 茶要從說話者這裡帶到別的地方，所以用 **llevar**；traer 的方向相反，venir 不能接直接受詞。
  - id: motion-verb-deixis-5
    type: cloze
    prompt: Vivo aquí, en Madrid, y mis padres ___ de visita todos los veranos.
    hint: ir 或 venir，現在式
    translation: 我住在馬德里這裡，我爸媽每年夏天都來看我。
    answers: [vienen]
    explanation: 爸媽朝說話者所在的馬德里移動，所以用 venir 的第三人稱複數 **vienen**。
  - id: motion-verb-deixis-6
    type: cloze
    prompt: ¡Hola, abuela, ya estoy aquí! Te ___ unas flores.
    hint: llevar 或 traer，現在式
    translation: 奶奶，我到了！我帶了一些花給你。
    answers: [traigo]
    explanation: 說話者已經到了奶奶家，花是帶到自己現在所在的地方，所以用 traer 的第一人稱 **traigo**。
  - id: motion-verb-deixis-7
    type: cloze
    prompt: ¿Estás en la estación? Yo estoy en casa, pero cojo un taxi y ___ enseguida.
    hint: ir 或 venir，現在式
    translation: 你在車站嗎？我在家，不過我搭計程車馬上就來。
    answers: [voy]
    explanation: 中文雖然說「來」，但說話者在家，目的地是對方所在的車站，所以用 **voy**。
  - id: motion-verb-deixis-8
    type: order
    translation: 我載你們去機場。
    answers:
      - Os llevo al aeropuerto.
      - Al aeropuerto os llevo.
    explanation: 載人或送人去別的地方用 **llevar**；受格代名詞 os 放在動詞前面。
