id: a1-text-10
level: A1
type: notice
topic: shopping
titleEs: Cómo comprar dulces en nuestro convento
titleZh: 本修道院甜點購買須知
paragraphs:
  - - es: Dulces del convento de la Estrella, Toledo
      zh: 托雷多星辰修道院甜點
  - - es: La tienda está abierta, pero aquí usted no ve a las vendedoras.
      zh: 本店營業中，只是您在這裡看不到店員。
    - es: Somos monjas y estamos detrás del torno, la ventana de madera que hay a la derecha.
      zh: 我們是修女，就在轉櫃後面，也就是右手邊那個木製窗口。
  - - es: Comprar es muy fácil.
      zh: 購買方式很簡單。
    - es: Primero, usted llama y dice qué quiere.
      zh: 首先，請您叫我們一聲，說要買什麼。
    - es: Después, deja el dinero en el torno y, en un minuto, recibe sus dulces.
      zh: 接著把錢放在轉櫃上，一分鐘後就能拿到甜點。
    - es: No aceptamos tarjetas.
      zh: 恕不接受刷卡。
  - - es: La caja grande de mazapán cuesta 14 € y la pequeña, 8 €.
      spoken: La caja grande de mazapán cuesta catorce euros y la pequeña, ocho euros.
      zh: 杏仁糕大盒 14 歐元，小盒 8 歐元。
    - es: Las galletas de la hermana Ángela cuestan 6 € la bolsa.
      spoken: Las galletas de la hermana Ángela cuestan seis euros la bolsa.
      zh: 安荷拉修女做的餅乾每包 6 歐元。
    - es: Las galletas de la hermana Laura, que es nueva en la cocina, cuestan solo 3 €.
      spoken: Las galletas de la hermana Laura, que es nueva en la cocina, cuestan solo tres euros.
      zh: 蘿拉修女是廚房的新手，她做的餅乾只賣 3 歐元。
    - es: Son un poco feas, pero están muy buenas.
      zh: 樣子有點醜，不過很好吃。
  - - es: Abrimos de lunes a sábado, de diez a una.
      zh: 營業時間為星期一到星期六，上午十點到下午一點。
explanation: 這是貼在修道院門口的購物須知。西班牙有些隱修院的修女靠賣手工甜點維持生活，她們不和顧客見面，而是透過牆上會旋轉的木櫃 torno 收錢、交貨。用杏仁和糖做成的 mazapán 是托雷多最有名的甜點。
learningPoints:
  - 說價錢用 **costar**：主詞是單數用 **cuesta**，複數用 **cuestan**。
  - 價錢後面加定冠詞和單位表示「每……」，如 **seis euros la bolsa**（每包六歐元）；「盒」是 **caja**。
  - "**No aceptamos tarjetas** 表示不能刷卡，只能 **pagar en efectivo**（付現）。"
  - "**hermana** 除了指姊妹，也是對修女（**monja**）的稱呼。"
grammarNotes:
  - grammarId: forms-of-address
    note: 「**usted llama** y dice qué quiere」：店家用 usted 尊稱顧客，動詞用第三人稱單數。
  - grammarId: noun-complements
    note: 「la ventana **de madera**」、「La caja grande **de mazapán**」：用 de 加名詞說明材質或內容物，順序和中文相反。
questions:
  - id: a1-text-10-q1
    prompt: ¿Por qué es especial esta tienda?
    answer: Porque los clientes no ven a las monjas.
    distractors:
      - Porque los clientes preparan los dulces.
      - Porque abre todos los días de la semana.
    evidence: aquí usted no ve a las vendedoras
    explanation: 店員就是修女，她們待在轉櫃後面，顧客看不到。甜點是修女做的，不是顧客做的；星期日不營業。
  - id: a1-text-10-q2
    prompt: ¿Cómo pagan los clientes?
    answer: Con monedas o billetes.
    distractors:
      - Con una tarjeta del banco.
      - Con el teléfono móvil.
    evidence: deja el dinero en el torno
    explanation: 顧客要把錢放在轉櫃上，也就是用硬幣或紙鈔付款。須知上寫明不能刷卡，也沒有提到手機付款。
  - id: a1-text-10-q3
    prompt: ¿Cómo son las galletas de la hermana Laura?
    answer: Baratas y ricas.
    distractors:
      - Baratas y bonitas.
      - Caras y feas.
    evidence: Son un poco feas, pero están muy buenas.
    explanation: 她的餅乾只賣三歐元，而且 están muy buenas（很好吃）。餅乾有點醜，不能說漂亮；價錢是全店最低的，並不貴。
