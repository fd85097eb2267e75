id: a1-oral-2-3
level: A1
taskNumber: 2
titleEs: Mis comidas
titleZh: 我的三餐
instructions:
  es: Hable de sus comidas durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你的三餐。從五個項目中選三個來說。
prompts:
  - es: ¿Qué desayuna?
    zh: 你早餐吃什麼？
  - es: ¿Dónde come a mediodía? ¿Con quién?
    zh: 你中午在哪裡吃飯？和誰一起吃？
  - es: ¿A qué hora cena? ¿Qué cena?
    zh: 你幾點吃晚餐？吃什麼？
  - es: ¿Qué comida le gusta y qué comida no le gusta?
    zh: 你喜歡吃什麼？不喜歡吃什麼？
  - es: ¿Dónde compra la comida?
    zh: 你在哪裡買菜？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de sus comidas y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Desayuna en casa o en una cafetería?
  - ¿A qué hora come?
  - ¿Come arroz todos los días?
  - ¿Qué día hace la compra?
modelAnswer: >-
  Por la mañana desayuno pan, un huevo y un té con leche.
  A las doce como con mis compañeros en un restaurante pequeño, al lado del trabajo.
  Ceno en casa a las siete, normalmente sopa y arroz con verduras.
  Me gustan mucho el pescado y la fruta, pero no me gusta el queso.
  Los sábados compro la comida en el mercado de mi barrio, porque es bueno y barato.
