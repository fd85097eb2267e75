id: a1-oral-2-2
level: A1
taskNumber: 2
titleEs: Mi casa
titleZh: 我住的房子
instructions:
  es: Hable de su casa durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你住的房子。從五個項目中選三個來說。
prompts:
  - es: ¿Dónde está su casa?
    zh: 你家在哪裡？
  - es: ¿Cómo es? ¿Cuántas habitaciones tiene?
    zh: 房子是什麼樣子？有幾個房間？
  - es: ¿Con quién vive?
    zh: 你和誰一起住？
  - es: ¿Qué muebles hay en su dormitorio?
    zh: 你的臥室裡有哪些家具？
  - es: ¿Cuál es su lugar favorito de la casa? ¿Por qué?
    zh: 你最喜歡家裡的哪個地方？為什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de su casa y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Su casa está cerca o lejos del centro?
  - ¿Es nueva o antigua?
  - ¿Cómo es la cocina?
  - ¿En qué habitación estudia español?
modelAnswer: >-
  Mi casa está en Taichung, cerca de la estación de tren. Es un piso pequeño, pero tiene mucha luz.
  Tiene dos dormitorios, un salón, una cocina y un baño. Vivo con mi mujer y con nuestro gato.
  En mi dormitorio hay una cama grande, un armario blanco y una mesa para el ordenador.
  Mi lugar favorito es el salón, porque allí leo y escucho música por la noche.
