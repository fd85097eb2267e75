id: deber-vs-deber-de
level: B1
position: 118
category: periphrases
titleZh: 義務與推測：deber、deber de
titleEs: Deber y deber de + infinitivo
patterns:
  - "**deber** + 原形動詞（義務）"
  - "**deber de** + 原形動詞（推測）"
points:
  - 中文的「應該」有兩個意思：「你應該早點睡」是義務或勸告，「他應該睡了」是推測。表示義務時，**deber** 直接接原形動詞，常見於規定與正式的說明：Los pasajeros **deben** llevar el pasaporte.
  - 根據跡象推測「大概、想必」，用 **deber de** 加原形動詞：No hay luz. **Deben de** estar durmiendo. 意思接近表示推測的未來式 Estarán durmiendo.
  - 否定的 **no deber** 是「不應該、不可以」，不是「不必」：**No debes** conducir tan rápido. 改用簡單條件式，就成了委婉的勸告：**Deberías** descansar.
  - 推測時也可以不加 de，Debe estar en casa. 同樣正確。反過來，口語中雖然聽得到有人用 deber de 表示義務，標準用法卻不加 de，寫作與考試時要特別注意。
table:
  columns: [意思, 例句, de]
  rows:
    - [義務, "**Debes** esperar.", 不加]
    - [禁止, "**No debes** fumar.", 不加]
    - [勸告, "**Deberías** dormir.", 不加]
    - [推測, "**Debe de** ser tarde.", 可加可不加]
examples:
  - es: Los alumnos **deben** apagar el móvil antes del examen.
    zh: 學生必須在考試前將手機關機。
  - es: No **debe** tomar este medicamento con alcohol.
    zh: 您服用這種藥時不可以配酒。
  - es: Con esa tos, **deberías** ir al médico.
    zh: 你咳成那樣，應該去看醫生。
  - es: Carmen no coge el teléfono. **Debe de** estar en una reunión.
    zh: 卡門沒接電話，大概是在開會。
  - es: El nuevo profesor **debe de** tener unos cuarenta años.
    zh: 新來的老師應該是四十歲左右。
  - es: Después de un vuelo tan largo, **debéis de** estar muy cansados.
    zh: 搭了這麼久的飛機，你們想必很累了。
mistake:
  incorrect: Según las normas, los clientes deben de pagar antes de entrar.
  correct: Según las normas, los clientes deben pagar antes de entrar.
  explanation: 這裡的「應該先付款」是規定，不是推測。標準用法是 **deben pagar**，中間不加 de。
exercises:
  - id: deber-vs-deber-de-1
    type: choice
    prompt: Todos los conductores ___ respetar las señales.
    translation: 所有駕駛人都必須遵守交通號誌。
    answer: deben
    distractors: [deben que, deben a]
    explanation: 表示義務時，**deben** 直接接原形動詞。要加 que 的是 tener que；deber 和原形動詞之間也不加 a。
  - id: deber-vs-deber-de-2
    type: choice
    prompt: El bebé no deja de llorar. Debe ___ tener hambre.
    translation: 寶寶哭個不停，大概是餓了。
    answer: de
    distractors: [que, a]
    explanation: 從哭聲推測原因，用 debe **de** 加原形動詞；que 和 a 都不能用來連接 deber 與原形動詞。
  - id: deber-vs-deber-de-3
    type: choice
    prompt: 醫生說 «No debe hacer deporte esta semana»，意思是什麼？
    answer: 這個星期不可以運動。
    distractors: [這個星期不一定要運動。, 這個星期還沒有運動。]
    explanation: 醫生說 **no debe** 是在禁止病人做某件事。「不一定要」是 no es necesario，「還沒有」是 todavía no，都不是 no deber 的意思。
  - id: deber-vs-deber-de-4
    type: choice
    prompt: 哪一句話表示推測？
    answer: Ese reloj debe de ser caro.
    distractors: [Debes devolverle el reloj a Luis., No debéis tocar ese reloj.]
    explanation: "**debe de** ser caro 是猜那支錶「大概很貴」。debes devolverle 是「你應該還給他」，表示義務；no debéis tocar 是「你們不可以碰」，表示禁止。"
  - id: deber-vs-deber-de-5
    type: cloze
    prompt: Según el contrato, nosotros ___ pagar el alquiler antes del día cinco.
    hint: deber 或 deber de，現在式
    translation: 根據合約，我們必須在五號以前繳房租。
    answers: [debemos]
    explanation: 合約規定的事是義務，所以用 **debemos**，不加 de。
  - id: deber-vs-deber-de-6
    type: cloze
    prompt: Trabajas demasiado. ___ tomarte unas vacaciones.
    hint: deber 或 deber de，簡單條件式
    translation: 你工作太拚了，應該休個假。
    answers: [Deberías]
    explanation: 委婉的勸告用簡單條件式 **deberías**；這不是推測，所以不加 de。
  - id: deber-vs-deber-de-7
    type: cloze
    prompt: No llevo reloj, pero ___ ser las once, más o menos.
    hint: deber 或 deber de，現在式
    translation: 我沒戴錶，不過現在應該是十一點左右。
    answers: [deben de, deben]
    explanation: 推測時間用 **deben de** ser，省略 de 也可以。和 son las once 一樣，動詞用複數。
  - id: deber-vs-deber-de-8
    type: order
    translation: 鑰匙大概在這裡。（以 Las 開頭）
    answers:
      - Las llaves deben de estar aquí.
    explanation: 推測的句型是主詞加 **deben de**，再接原形動詞 estar 和地點。
