id: b1-oral-4-1
level: B1
taskNumber: 4
titleEs: Cambiar un móvil
titleZh: 到店裡換手機
instructions:
  es: La semana pasada usted compró un móvil, pero no funciona bien y vuelve a la tienda. El examinador es el dependiente. Hable con él durante dos o tres minutos.
  zh: 你上週買了一支手機，但手機有問題，所以你回到店裡。考官扮演店員。請和他對話兩到三分鐘。
prompts:
  - es: Diga cuándo compró el móvil.
    zh: 說明手機是什麼時候買的。
  - es: Explique qué problema tiene.
    zh: 解釋手機有什麼問題。
  - es: Pida que se lo cambien y diga por qué no puede esperar.
    zh: 要求換一支，並說明你為什麼不能等。
  - es: Llegue a un acuerdo con el dependiente.
    zh: 和店員談好解決的辦法。
sceneId: b1-phone-shop
examinerRole: Eres el dependiente de una tienda de móviles y tratas al cliente de usted. Preguntas qué le pasa al teléfono, si ha recibido algún golpe y si el cliente tiene el tique. Primero ofreces una reparación, que tarda quince días, y solo aceptas cambiarlo si insiste. Hoy solo queda el mismo modelo en blanco; los demás colores llegan el viernes.
examinerQuestions:
  - Buenas tardes. ¿En qué puedo ayudarle?
  - Vaya, lo siento. ¿Qué le pasa exactamente?
  - ¿Se le ha caído o se le ha mojado? ¿Ha traído el tique?
  - Podemos enviarlo a reparar. Tardaría unos quince días. ¿Le parece bien?
  - De acuerdo, se lo cambio, pero hoy solo nos queda en blanco. Los demás colores llegan el viernes. ¿Qué prefiere?
  - Muy bien. ¿Necesita algo más?
modelAnswer: >-
  Buenas tardes. Mire, el jueves pasado compré aquí este móvil y la verdad es que no funciona bien.
  Los dos primeros días iba perfectamente, pero ahora se apaga solo cuando estoy hablando.
  Además, aunque lo cargo toda la noche, la batería no dura ni tres horas.
  No, qué va, he tenido mucho cuidado. Como puede ver, no tiene ningún golpe.
  Aquí están el tique y la caja con el cargador.
  ¿Quince días? Lo siento, pero no puedo esperar tanto. Es que soy guía turística
  y mis clientes me llaman a todas horas. Como es un teléfono nuevo, prefiero que me lo cambien
  por otro o que me devuelvan el dinero.
  Bueno, me gustaba más el negro, pero el color es lo de menos. Lo importante es que funcione,
  así que me llevo el blanco.
  Sí, una cosa más: ¿le importaría ayudarme a pasar los contactos y las fotos al móvil nuevo?
  Muchas gracias, ha sido usted muy amable.
