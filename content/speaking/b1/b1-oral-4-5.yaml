id: b1-oral-4-5
level: B1
taskNumber: 4
titleEs: Llevar el coche al taller
titleZh: 把車送修
instructions:
  es: Su coche se ha estropeado y usted lo necesita este fin de semana, así que lo lleva a un taller. El examinador es el mecánico. Hable con él durante dos o tres minutos.
  zh: 你的車故障了，但這個週末要用車，所以你把車送到修車廠。考官扮演修車師傅。請和他對話兩到三分鐘。
prompts:
  - es: Cuente qué le pasa al coche y desde cuándo.
    zh: 說明車子有什麼問題，從什麼時候開始的。
  - es: Pregunte cuánto costará la reparación y cuánto tardará.
    zh: 詢問修理要花多少錢、多少時間。
  - es: Explique por qué necesita el coche este fin de semana.
    zh: 解釋你這個週末為什麼需要用車。
  - es: Pida que le avisen si cambia el precio.
    zh: 請對方在價格有變動時通知你。
sceneId: b1-car-repair-shop
examinerRole: Eres el mecánico del taller La Rueda y tratas al cliente de usted. Hablas sin palabras técnicas. Hay que cambiar una pieza del motor y la reparación cuesta unos trescientos euros. Primero dices que el coche estará listo el lunes; si el cliente explica por qué lo necesita antes, ofreces pedir la pieza con urgencia por treinta euros más y entregarlo el viernes por la tarde.
examinerQuestions:
  - Buenos días. Dígame, ¿qué le pasa al coche?
  - ¿Había notado algo raro antes? ¿Cuándo le hicieron la última revisión?
  - A ver… Sí, hay que cambiar una pieza del motor. ¿Tiene alguna pregunta?
  - Serán unos trescientos euros y lo tendrá el lunes que viene. ¿Le va bien?
  - Si pido la pieza con urgencia, puede estar el viernes por la tarde, pero son treinta euros más. ¿Qué hacemos?
  - De acuerdo. Y si encuentro algún otro problema, ¿se lo arreglo también?
modelAnswer: >-
  Buenos días. Pues esta mañana, cuando iba al trabajo, se ha encendido una luz roja
  y, de repente, ha empezado a salir humo del motor. Me he asustado bastante.
  Sí, desde hace una semana hace un ruido extraño al arrancar, pero pensaba que no era nada importante.
  La última revisión fue hace casi dos años.
  Vaya, espero que no sea muy grave. ¿Podría decirme cuánto me va a costar, más o menos? ¿Y cuándo estará listo?
  El precio me parece bien, pero el lunes es demasiado tarde. Es que mi hermana se casa el sábado
  en un pueblo al que no llega el tren, y yo tengo que llevar a mis padres. ¿No habría alguna forma de tenerlo antes?
  De acuerdo, pídala. Prefiero pagar un poco más, porque alquilar un coche me saldría más caro.
  No, si ve que el precio va a subir, llámeme antes de hacer nada, por favor.
  Le dejo mi número de móvil. Muchas gracias y hasta el viernes.
