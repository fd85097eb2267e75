id: b2-oral-2-6
level: B2
taskNumber: 2
titleEs: Un rescate en la playa
titleZh: 看圖推測：海灘上的救援
instructions:
  es: Unas personas se han encontrado con algo inesperado en la playa. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 有幾個人在海灘上碰到了意想不到的狀況。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿A qué habrán ido estas personas a la playa? ¿Cree que ya se conocían?
    zh: 這些人到海灘可能是要做什麼？你認為他們原本就認識嗎？
  - es: ¿Cómo habrá llegado la tortuga hasta allí?
    zh: 海龜可能是怎麼來到這裡的？
  - es: ¿A quién estará llamando el hombre del móvil? ¿Para qué?
    zh: 拿手機的男子可能在打給誰？目的是什麼？
  - es: ¿Qué estará explicando el señor mayor? ¿Cómo se siente la niña?
    zh: 老先生可能正在說明什麼？小女孩的心情如何？
  - es: ¿Qué pasará con el animal? ¿Cómo influirá esta experiencia en ellos?
    zh: 這隻動物之後會怎麼樣？這次經驗會對他們產生什麼影響？
sceneId: b2-beach-rescue
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre el rescate de la tortuga y aceptas cualquier interpretación coherente con la imagen. Después le pides que justifique alguna y conversas con él sobre el voluntariado y la protección del mar, de usted y con una pregunta cada vez.
examinerQuestions:
  - En su opinión, ¿quién es responsable de lo que le ha ocurrido a la tortuga?
  - ¿Se ha encontrado alguna vez con un animal herido o abandonado? ¿Qué hizo o qué haría?
  - ¿Ha participado en alguna actividad de voluntariado? ¿En cuál le gustaría colaborar?
  - Hay quien piensa que limpiar una playa no sirve de nada, porque vuelve a ensuciarse. ¿Qué opina usted?
  - ¿En qué estado se encuentran las costas de su país? ¿Qué habría que hacer para protegerlas?
modelAnswer: >-
  En la imagen aparecen cuatro personas alrededor de una tortuga atrapada en una red. Los dos jóvenes llevan el mismo chaleco,
  por lo que deben de ser voluntarios de alguna asociación ecologista. Habrán ido a recoger basura sin imaginarse lo que se iban a encontrar.
  Es probable que la tortuga se enredara en alta mar y que, como no podía nadar, las olas la hayan arrastrado hasta la orilla.
  Llevará días sin comer, porque parece agotada. La chica corta la red con mucho cuidado para no hacerle daño;
  se la ve tan segura que no me sorprendería que estudiara Veterinaria. Mientras tanto, su compañero estará llamando a emergencias
  para que manden a un especialista antes de que empiece a llover.
  No creo que los otros dos formen parte del grupo. Yo diría que son un pescador jubilado y su nieta, que estaban dando un paseo
  y se han acercado a echar una mano. Él señala un barco, tal vez porque sospecha que la red es de esos pescadores.
  La niña ha traído un cubo de agua y tiene miedo de que el animal se muera.
  Imagino que llevarán a la tortuga a un centro de recuperación y que la soltarán cuando esté sana.
  Y, quién sabe, a lo mejor esta niña acaba siendo bióloga.
