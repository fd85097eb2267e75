id: b1-text-46
level: B1
type: notice
topic: housing
titleEs: Verano en el primero, invierno en el octavo
titleZh: 二樓是夏天，九樓是冬天
paragraphs:
  - - es: Comunidad de propietarios del edificio Los Tilos, Bilbao
      zh: 畢爾包椴樹大樓管理委員會
    - es: Reunión extraordinaria sobre la calefacción central
      zh: 中央暖氣臨時住戶大會
  - - es: Llevamos once inviernos discutiendo si la calefacción está demasiado alta o demasiado baja.
      zh: 暖氣究竟是太強還是太弱，我們已經吵了十一個冬天。
    - es: El técnico que vino en diciembre ha confirmado que todos tenemos razón.
      zh: 十二月來檢查的技師證實，大家說的都沒錯。
    - es: En el primero, que está encima de la caldera, hay veintiséis grados y se cena con las ventanas abiertas, mientras que en el octavo no pasan de dieciséis porque el calor se escapa por el tejado.
      zh: 二樓就在鍋爐上方，室溫二十六度，吃晚飯得開著窗；九樓卻因為熱氣從屋頂散失，最高只有十六度。
    - es: Sin embargo, todas las viviendas pagan la misma cuota.
      zh: 然而，每一戶繳的費用都一樣。
  - - es: La solución consiste en aislar el tejado e instalar en cada radiador un aparato que permita regularlo y medir su consumo.
      zh: 解決辦法是替屋頂做隔熱，並在每一台暖氣片上加裝可以調節溫度、計算用量的裝置。
    - es: Así, cada familia pagará según lo que gaste.
      zh: 這樣一來，每一家就能用多少、付多少。
    - es: La obra cuesta mil quinientos euros por vivienda y, aunque se puede pagar en doce meses, ya la hemos rechazado dos veces.
      zh: 工程費每戶一千五百歐元，雖然可以分十二個月繳納，我們還是否決過兩次。
    - es: En las dos ocasiones, los de abajo llamaron frioleros a los de arriba, y los de arriba contestaron cosas que no constan en el acta.
      zh: 那兩次，低樓層的住戶都笑高樓層的太怕冷，高樓層的則回了一些不便列入會議紀錄的話。
  - - es: Por eso, la reunión del jueves veintidós de enero no se celebrará en el portal, como es costumbre.
      zh: 因此，一月二十二日星期四的會議不會照慣例在一樓門廳舉行。
    - es: Empezará a las siete en casa de doña Virginia, en el primero, con las ventanas cerradas.
      zh: 會議七點在二樓的維希妮亞女士家開始，窗戶全部關上。
    - es: A las ocho subiremos a la mía, en el octavo, donde continuaremos una hora más.
      zh: 八點再上九樓到我家，繼續開一個小時。
    - es: Pueden vestirse como quieran, pero no estará permitido ponerse ni quitarse ropa entre un piso y otro.
      zh: 各位想怎麼穿都可以，但換樓層時不得增減衣物。
    - es: Solo votaremos después de que todos conozcan los dos climas.
      zh: 等所有人都體驗過這兩種氣候，我們才會表決。
  - - es: Los propietarios que no puedan asistir deberán autorizar por escrito a otra persona para que vote en su nombre.
      zh: 無法出席的屋主，須以書面委託他人代為投票。
    - es: Los inquilinos no tienen voto, pero están invitados, ya que sudan y tiemblan igual que los demás.
      zh: 房客沒有表決權，但也歡迎參加，畢竟他們流的汗、發的抖都不比別人少。
    - es: Se ruega traer una silla.
      zh: 請自備椅子。
  - - es: Abajo se servirá helado y arriba, caldo.
      zh: 樓下供應冰淇淋，樓上供應熱湯。
  - - es: Sofía Arana, presidenta de la comunidad
      zh: 主任委員 蘇菲亞．阿拉納
explanation: 大樓主委發出開會通知，打算讓住戶親身體驗各樓層的溫差，再表決暖氣工程。西班牙不少老公寓由一座鍋爐供應全棟的暖氣。要注意，西班牙的地面層叫 planta baja，往上才是 primero，所以 primero 相當於台灣的二樓，octavo 相當於九樓。
learningPoints:
  - "**comunidad de propietarios** 是全體屋主組成的管理組織；**cuota** 是每戶分攤的費用，**acta** 是「會議紀錄」。"
  - 暖氣用語：**calefacción central**（中央暖氣）、**caldera**（鍋爐）、**radiador**（暖氣片）、**aislar**（做隔熱）。
  - "**friolero** 形容人「怕冷」；**portal** 是公寓大門內的「門廳」。"
  - "**Se ruega** 加原形動詞，是公告裡客氣的「敬請……」；**por escrito** 是「以書面方式」。"
grammarNotes:
  - grammarId: connectors-contrast
    note: 「**mientras que** en el octavo no pasan de dieciséis」：mientras que 用來對照兩種相反的情況，不表示時間。
  - grammarId: article-noun-ellipsis
    note: 「**los de** abajo」「**los de** arriba」省略了 vecinos；「**el** primero」「**el** octavo」省略了 piso。
  - grammarId: relative-mood
    note: 「Los propietarios que no **puedan** asistir」：還不知道誰不能來，關係子句用虛擬式，這是公告常見的寫法。
questions:
  - id: b1-text-46-q1
    prompt: ¿Qué problema ha confirmado el técnico?
    answer: El calor se reparte mal por el edificio.
    distractors:
      - La caldera se apaga todas las noches.
      - Las ventanas del primero no cierran bien.
    evidence: hay veintiséis grados y se cena con las ventanas abiertas, mientras que en el octavo no pasan de dieciséis
    explanation: 低樓層太熱、高樓層太冷，暖氣分布不均；通知沒說鍋爐會熄火，窗戶是住戶熱得自己打開的，不是關不緊。
  - id: b1-text-46-q2
    prompt: ¿Para qué se hace la reunión en dos viviendas?
    answer: Para que cada uno entienda las quejas del otro.
    distractors:
      - Para que los dos grupos voten por separado.
      - Para que todos vean cómo ha quedado la obra.
    evidence: Solo votaremos después de que todos conozcan los dos climas.
    explanation: 主委要大家親身感受太熱和太冷的滋味；所有人是一起移動、一起表決，而工程還沒通過，當然也還沒完工。
  - id: b1-text-46-q3
    prompt: ¿Qué dice el aviso sobre las personas que viven de alquiler?
    answer: Pueden asistir, pero no decidir.
    distractors:
      - Necesitan un permiso escrito para entrar.
      - Deben pagar una parte de la obra.
    evidence: Los inquilinos no tienen voto, pero están invitados
    explanation: 房客可以參加，但沒有表決權；書面委託是給無法出席的屋主用的，通知也沒有要房客分攤工程費。
