export const lessons = {
  'lesson.role.alpha-wolf':
    '{role_The} caza con la manada. Una sola vez, la noche después de perder un lobo de día, puede convertir en lobo a la víctima de la manada.',
  'lesson.role.apprentice-exposer':
    'Una vez por partida, {role_the} me hace anunciar el rol de alguien. Si ese alguien es un lobo, no digo nada.',
  'lesson.role.apprentice-illusionist':
    '{role_The} ayuda a los lobos. Si la Vidente lo investiga, mi siguiente respuesta a la Vidente será mentira.',
  'lesson.role.apprentice-seer': '{role_The} espera, y toma el relevo cuando falta la Vidente.',
  'lesson.role.assassin':
    'Una vez al día, {role_the} puede eliminar a un vecino: cruza con él la mirada y luego me hace una seña con la cabeza.',
  'lesson.role.assassin-wolf':
    '{role_The} caza con la manada y, al quedar fuera, puede llevarse a un vecino.',
  'lesson.role.aura-seer':
    'Cada noche, {role_the} averigua si alguien tiene un rol especial: cualquiera que no sea Aldeano ni Hombre lobo común.',
  'lesson.role.auracabra':
    '{role_The} caza a solas cada noche, solo daña a los roles especiales y gana si queda entre los dos últimos.',
  'lesson.role.beholder': '{role_The} averigua la primera noche quién es la Vidente.',
  'lesson.role.big-bad-wolf':
    'Mientras {role_the} siga en juego, la manada puede llevarse también a un vecino de su víctima.',
  'lesson.role.black-cat':
    'Cuidado con {role_the}: el bando que lo elimina pierde también a alguien, y el gato se une al contrario.',
  'lesson.role.blighted':
    '{role_The} empieza con la aldea, pero si la manada lo ataca, se convierte en un lobo que caza a solas.',
  'lesson.role.blind-mary':
    '{role_The} no tiene bando hasta que queda fuera. Entonces se vuelve contra los culpables y cada noche se lleva a quien quiera.',
  'lesson.role.bloody-mary':
    '{role_The} juega con la aldea mientras vive. Si queda fuera, cada noche se lleva a alguien del bando culpable.',
  'lesson.role.bodyguard':
    '{role_The} protege a una persona cada noche, pero nunca a la misma dos veces seguidas.',
  'lesson.role.bogeyman':
    'Si los lobos tardan en decidirse, {role_the} elige por ellos. Gana cuando no queda nadie más que despierte de noche.',
  'lesson.role.chupacabra':
    '{role_The} caza lobos de noche y, cuando se acaban, a cualquiera. Nadie más puede ganar mientras siga en juego.',
  'lesson.role.copycat':
    '{role_The} elige a alguien la primera noche y hereda su rol si esa persona cae de día. Si cae de noche, se van los dos.',
  'lesson.role.count-dracula':
    '{role_The} elige una novia cada noche, y gana en solitario si conserva a tres durante un día y una noche.',
  'lesson.role.count-lycanthrope':
    '{role_The} ayuda a los lobos, y averigua cuántos hay en cada mitad del círculo y en cuál está la Vidente.',
  'lesson.role.cult-leader':
    '{role_The} recluta en secreto cada noche, y gana en solitario cuando todos los que quedan son de la secta.',
  'lesson.role.cupid':
    '{role_The} enamora a dos personas. Si una queda fuera, la otra también. Si son de bandos distintos, solo ganan siendo las dos últimas.',
  'lesson.role.cursed':
    '{role_The} empieza con la aldea, pero si los lobos lo atacan, se convierte en uno de ellos.',
  'lesson.role.cutthroat':
    'Una vez por partida, de día, {role_the} puede eliminar a un vecino: cruza con él la mirada y luego me hace una seña con la cabeza.',
  'lesson.role.den-mother':
    '{role_The} ayuda a los lobos, y cada noche averigua si la Vidente ha encontrado alguno.',
  'lesson.role.devotee': '{role_The} ayuda a los lobos, y cada noche conoce a uno más.',
  'lesson.role.dire-wolf':
    '{role_The} caza con la manada y la primera noche elige a un camarada. Si su camarada cae, este lobo también.',
  'lesson.role.diseased':
    'Si los lobos se llevan {role_to}, se contagian y no pueden cazar la noche siguiente.',
  'lesson.role.doppelganger':
    '{role_The} elige a alguien la primera noche, y hereda su rol y su bando cuando esa persona queda fuera.',
  'lesson.role.dreamwolf':
    '{role_The} no despierta con la manada hasta que cae otro lobo y yo le toco el hombro.',
  'lesson.role.drunk':
    '{role_The} juega como Aldeano hasta la tercera noche. Entonces descubre su verdadero rol, que puede ser de un bando o del otro.',
  'lesson.role.elusive-seer': '{role_The} averigua la primera noche quiénes son todos los Aldeanos comunes.',
  'lesson.role.empath': '{role_The} percibe cada noche si hay un lobo junto a la Vidente.',
  'lesson.role.evil-empath':
    '{role_The} ayuda a los lobos, y cada noche percibe si hay alguno junto a la Vidente.',
  'lesson.role.exploding-wolf':
    '{role_The} caza con la manada y, al quedar fuera, se lleva a sus dos vecinos.',
  'lesson.role.exposer':
    'Una vez por partida, {role_the} elige a alguien de noche, y por la mañana yo anuncio el rol de esa persona.',
  'lesson.role.eye-of-the-seer': 'Si cae {role_the}, la Vidente ya nunca podrá encontrar un lobo.',
  'lesson.role.fang-face':
    '{role_The} conoce a la manada la primera noche, y luego duerme hasta que no queda ningún otro lobo.',
  'lesson.role.father-time':
    '{role_The} quiere que la aldea no se decida: gana si el reloj del día se agota tres veces.',
  'lesson.role.flipper':
    '{role_The} elige bando la primera noche, pero solo comparte su victoria si ha quedado fuera del juego.',
  'lesson.role.frankensteins-monster':
    '{role_The} juega con la aldea y adquiere el poder de cada rol especial que queda fuera.',
  'lesson.role.fruit-brute':
    '{role_The} caza con la manada, pero si es el último lobo, no hace daño a nadie.',
  'lesson.role.furry':
    '{role_The} caza con la manada, y debe votar por perdonar si el reloj se agota antes de una votación.',
  'lesson.role.gemini':
    'Los {role_plural} se conocen la primera noche, así que cada uno tiene en quién confiar.',
  'lesson.role.ghost':
    '{role_The} nos deja antes de la primera mañana, pero cada día puede dar una letra como pista. No valen nombres ni iniciales.',
  'lesson.role.gladys':
    'La noche después de perder a un vecino, {role_the} averigua si alguno de los que ahora tiene al lado ha despertado.',
  'lesson.role.grave-robber':
    '{role_The} se libra una vez: señala a quien caerá en su lugar y se queda con su rol. De noche, le aviso tocándole el hombro.',
  'lesson.role.hoodlum':
    '{role_The} marca la primera noche a una persona por cada lobo, y gana si dura más que todas ellas.',
  'lesson.role.hunter': '{role_The} nunca se va sin más: al quedar fuera, puede llevarse a quien quiera.',
  'lesson.role.hunter-wolf':
    '{role_The} caza con la manada y, al quedar fuera, puede llevarse a quien quiera.',
  'lesson.role.huntress': '{role_The} tiene un solo disparo, para la noche que quiera.',
  'lesson.role.illuminati':
    '{role_The} averigua el rol de todos la primera noche, y gana si queda entre los tres últimos.',
  'lesson.role.illusion-artist':
    '{role_The} ayuda a los lobos disfrazando a alguien cada noche. La Vidente recibe una respuesta falsa sobre esa persona.',
  'lesson.role.illusionist':
    '{role_The} ayuda a los lobos. Si la Vidente lo investiga, todo lo que yo le responda a ella después será mentira.',
  'lesson.role.infected':
    'La aldea no puede ganar mientras {role_the} siga en juego. Pero si los lobos se lo llevan, se contagian y no cazan la noche siguiente.',
  'lesson.role.influencer':
    '{role_The} suma en secreto un voto a cada juicio: por eliminar mientras está en juego, y por perdonar después.',
  'lesson.role.innocent':
    'El día después de perder {role_to}, hay que seguir votando hasta dar con alguien del bando de los lobos.',
  'lesson.role.insomniac':
    '{role_The} no puede dormir, y cada noche averigua si alguno de sus vecinos ha despertado.',
  'lesson.role.investigator':
    '{role_The} elige la primera noche a tres personas seguidas. Si hay un lobo entre ellas, se une a la aldea; si no, a los lobos.',
  'lesson.role.kamikaze-wolf':
    '{role_The} caza con la manada. Si la Vidente lo investiga, los dos quedan fuera, salvo que sea el último lobo.',
  'lesson.role.leprechaun':
    '{role_The} ve cada noche a la víctima de la manada, y puede mandar a los lobos a la casa de al lado.',
  'lesson.role.lone-wolf': '{role_The} caza con la manada, pero solo gana si es el último lobo en pie.',
  'lesson.role.lycan': '{role_The} es un aldeano leal al que, por desgracia, la Vidente ve como lobo.',
  'lesson.role.mad-bomber': '{role_The} se despide a lo grande: se lleva a sus dos vecinos.',
  'lesson.role.mad-destroyer':
    'Al quedar fuera, {role_the} señala a la izquierda o a la derecha. Cuantos más lobos queden, más gente de ese lado cae con él.',
  'lesson.role.magician':
    '{role_The} tiene cinco trucos, cada uno para una sola noche: investigar, proteger, salvar, eliminar o silenciar a alguien.',
  'lesson.role.magistrate':
    'Una vez por partida, {role_the} puede hablar justo después de una votación e invertir el resultado.',
  'lesson.role.mama-wolf':
    '{role_The} caza con la manada y elige a alguien a quien la Vidente verá siempre como lobo.',
  'lesson.role.martyr':
    'Justo después de una votación, {role_the} puede ofrecerse a salir en lugar de la persona condenada.',
  'lesson.role.mason':
    'Los {role_plural} se conocen la primera noche. Su orden es secreta: quien haga la menor alusión a ella no llega a la mañana.',
  'lesson.role.master-tanner':
    '{role_The} gana si queda fuera, pero antes debe aguantar un día por cada lobo, y uno más.',
  'lesson.role.matchmaker':
    'Cada noche, {role_the} une a varias personas: si cae una, caen todas. Gana si queda entre los dos últimos.',
  'lesson.role.mayor': 'El voto {role_of} vale doble, en secreto.',
  'lesson.role.mentalist': '{role_The} elige a dos personas cada noche y averigua si son del mismo bando.',
  'lesson.role.minion': '{role_The} no es un lobo, pero sabe quiénes lo son y gana con ellos.',
  'lesson.role.mortician':
    '{role_The} puede eliminar a alguien cada noche, y se retira cuando acierta con un lobo.',
  'lesson.role.mountain-wolf':
    '{role_The} caza con la manada, y la primera noche averigua si la Vidente está en el grupo que él elija.',
  'lesson.role.mummer':
    '{role_The} ayuda a los lobos, y cada noche elige a alguien que al día siguiente debe votar igual que él.',
  'lesson.role.mystery-wolf':
    '{role_The} caza con la manada. La segunda noche y la tercera, hace que la Vidente vea a alguien como lobo.',
  'lesson.role.mystic-seer': '{role_The} averigua cada noche el rol exacto de alguien.',
  'lesson.role.mystic-wolf':
    '{role_The} caza con la manada, y luego despierta a solas para averiguar el rol exacto de alguien.',
  'lesson.role.necromancer':
    '{role_The} une a dos personas cada noche. Si una cae antes del amanecer, la otra también.',
  'lesson.role.nosferatu':
    '{role_The} muerde de noche y gana si queda entre los dos últimos. Sus víctimas caen al día siguiente, en cuanto alguien recibe dos acusaciones.',
  'lesson.role.nostradamus': '{role_The} predice la primera noche qué bando ganará, y gana si acierta.',
  'lesson.role.old-man':
    '{role_The} se nos va mientras duerme, cuando el número de noches supera al de lobos.',
  'lesson.role.old-woman':
    'Cada noche, {role_the} manda a alguien de viaje por un día: sin voz, sin voto y sin peligro.',
  'lesson.role.one-eyed-seer':
    '{role_The} investiga a alguien cada noche, pero si encuentra un lobo, no ve nada más hasta que ese lobo queda fuera.',
  'lesson.role.oracle': 'Una vez por partida, {role_the} averigua el rol exacto de alguien.',
  'lesson.role.oracle-wolf':
    '{role_The} caza con la manada, y averigua el rol exacto de alguien cada vez que acaba de caer un lobo.',
  'lesson.role.outcast': 'Si cae {role_the}, todos los poderes de la aldea fallan durante una noche.',
  'lesson.role.outsider-wolf':
    '{role_The} duerme durante el turno de la manada, y despierta a solas para llevarse a otra víctima.',
  'lesson.role.pacifist': '{role_The} nunca puede votar por eliminar a nadie.',
  'lesson.role.paranormal-investigator':
    'Una vez por partida, {role_the} averigua si una persona o alguno de sus dos vecinos es un lobo.',
  'lesson.role.pet-wolf':
    '{role_The} caza con la manada y la primera noche elige dueño. Si cae la mascota, su dueño también.',
  'lesson.role.prairie-wolf':
    '{role_The} caza con la manada, y la primera noche tiene un intento para dar con la Vidente.',
  'lesson.role.priest':
    'Una vez por partida, {role_the} bendice a otra persona, y el siguiente ataque contra ella falla.',
  'lesson.role.prince': 'Votar contra {role_the} trae una sorpresa real: su primera condena no cuenta.',
  'lesson.role.professor-impatience':
    'Si cae {role_the}, todo se duplica: dos votaciones por día y dos víctimas por noche.',
  'lesson.role.reactive-seer':
    '{role_The} puede averiguar si alguien es un lobo, pero solo tras un día en que la aldea pierda a uno de los suyos.',
  'lesson.role.reanimator':
    '{role_The} ayuda a los lobos, pero una vez por partida puede ofrecerse a salir en lugar de alguien, y así se une a la aldea.',
  'lesson.role.red-wolf':
    'Los {role_plural} son una manada rival, con su propio turno y su propia víctima. Solo pueden ganar cuando no quedan otros lobos.',
  'lesson.role.revealer':
    '{role_The} puede desafiar a alguien cada noche. Si es un lobo, el lobo queda fuera; si no, cae quien lanzó el desafío.',
  'lesson.role.reviler':
    '{role_The} ayuda a los lobos y cada noche puede maldecir a alguien. Un aldeano con rol especial queda fuera; con cualquier otro, la maldición rebota.',
  'lesson.role.robber':
    '{role_The} roba una carta la primera noche, y se queda con ese rol y ese bando. Su víctima sigue jugando con la aldea, sin poderes.',
  'lesson.role.sasquatch':
    '{role_The} empieza con la aldea, pero se une a la manada si algún día termina sin que nadie quede fuera.',
  'lesson.role.savant':
    '{role_The} conoce el rol de todos, puede eliminar Aldeanos comunes en partidas grandes y gana si llega al final.',
  'lesson.role.seer': '{role_The} despierta cada noche, señala a alguien y yo le indico si es un lobo.',
  'lesson.role.sheepdog': '{role_The} debe votar por eliminar si el reloj se agota antes de una votación.',
  'lesson.role.soothsayer':
    '{role_The} elige a dos personas la primera noche y averigua si son del mismo bando.',
  'lesson.role.sorcerer-wolf':
    '{role_The} caza con la manada y cada noche busca a la Vidente, hasta que cae el primer lobo.',
  'lesson.role.sorceress':
    '{role_The} ayuda a los lobos sin saber quiénes son, y cada noche busca a la Vidente.',
  'lesson.role.spawn': '{role_The} ayuda a los lobos, y se convierte en uno cuando cae el último.',
  'lesson.role.spellcaster':
    '{role_The} silencia cada noche a una persona distinta, que al día siguiente no puede hablar ni votar.',
  'lesson.role.spoiler':
    '{role_The} solo tiene que llegar al final para robarle la victoria a todo el mundo.',
  'lesson.role.spy': '{role_The} ayuda a los lobos, y cada noche averigua a quién ha investigado la Vidente.',
  'lesson.role.starving-wolf':
    '{role_The} caza con la manada y, tras un día en que nadie queda fuera por votación, puede llevarse también a un vecino de la víctima.',
  'lesson.role.tanner': '{role_The} quiere parecer culpable: solo gana si lo eliminan, de día o de noche.',
  'lesson.role.teenage-werewolf':
    '{role_The} caza con la manada y cada día debe decir “lobo” u “hombre lobo” en voz alta; si no, queda fuera al anochecer.',
  'lesson.role.the-blob':
    '{role_The} se extiende por el círculo noche tras noche. No se siente nada, pero cuando alcanza a todo el mundo, gana.',
  'lesson.role.the-cloak':
    '{role_The} ayuda a los lobos. Un lobo sentado a su lado le parece inofensivo a la Vidente.',
  'lesson.role.the-count':
    '{role_The} averigua la primera noche cuántos lobos hay en cada mitad del círculo.',
  'lesson.role.the-mummy':
    '{role_The} hipnotiza cada noche a una persona nueva, que al día siguiente debe copiar sus votos.',
  'lesson.role.the-thing':
    '{role_The} puede tocarle la mano de noche a un vecino, que así sabe que tiene al lado a alguien de confianza.',
  'lesson.role.time-bandit':
    'Si {role_the} cae de día, los días siguientes duran un minuto. Si cae de noche, los lobos solo tendrán cinco segundos para elegir.',
  'lesson.role.tough-girl':
    '{role_The} aguanta un día tras el ataque de los lobos, y le da la victoria a la aldea si al amanecer solo quedan ella y un lobo.',
  'lesson.role.tough-guy': '{role_The} aguanta un día más tras el ataque de los lobos.',
  'lesson.role.troublemaker':
    'Una vez por partida, {role_the} arma un revuelo, y al día siguiente hay dos votaciones.',
  'lesson.role.vampire':
    'Los {role_plural} son un bando aparte, inmune a los lobos. La persona a la que muerden cae al día siguiente, en cuanto alguien recibe dos acusaciones.',
  'lesson.role.vanillacabra':
    '{role_The} caza a solas cada noche, solo daña a Aldeanos y Hombres lobo comunes, y gana si dura más que todos ellos.',
  'lesson.role.village-idiot': '{role_To} le encanta un buen juicio: siempre debe votar por eliminar.',
  'lesson.role.villager':
    'Los {role_plural} duermen toda la noche. De día cuentan con su voz, su voto y su ingenio.',
  'lesson.role.virginia-woolf':
    '{role_The} elige a alguien la primera noche. Si ella queda fuera al principio de la partida, esa persona también.',
  'lesson.role.warlock':
    '{role_The} ve a quién han atacado y, una vez por partida, puede salvar a esa persona eligiendo a otra en su lugar.',
  'lesson.role.werewolf':
    'Los {role_plural} son la manada. Cada noche despiertan para elegir una víctima, y de día disimulan entre los demás.',
  'lesson.role.wise-old-man':
    '{role_The} averigua qué aldeanos tienen un rol especial, pero nos deja al acabar el segundo día.',
  'lesson.role.witch':
    '{role_The} ve a quién han atacado y, una vez por partida, puede salvar a esa persona o envenenar a otra.',
  'lesson.role.wolf-cub':
    '{role_The} caza con la manada. Si cae el cachorro, la manada se lleva a dos víctimas la noche siguiente.',
  'lesson.role.wolf-man': '{role_The} caza con la manada, pero a la Vidente le parece inofensivo.',
  'lesson.role.wolverine':
    '{role_The} caza con la manada. Cuando sea el lobo más cercano a la víctima, se oirán unas garras de metal.',
  'lesson.role.zombie':
    '{role_The} muerde cada noche a alguien, que no vuelve a votar. Gana en solitario cuando ha mordido a todos los que quedan.',

  'lesson.described': 'También está {role_the}. {role_description}',

  'lesson.side.village': '{role_The} juega con la aldea.',
  'lesson.side.werewolf': '{role_The} caza con la manada.',
  'lesson.side.ally': '{role_The} no es un lobo, pero gana con los lobos.',
  'lesson.side.vampire': '{role_The} gana con los vampiros, pero no muerde con ellos.',
  'lesson.side.neutral': '{role_The} juega por su cuenta y gana si llega al final.',
  'lesson.every-night.none': 'Despierta cada noche.',
  'lesson.every-night.kill': 'Cada noche puede eliminar a alguien.',
  'lesson.every-night.protect': 'Cada noche protege a alguien.',
  'lesson.every-night.inspect': 'Cada noche averigua si alguien es un lobo.',
  'lesson.every-night.mark': 'Cada noche marca a alguien.',
  'lesson.first-night.none': 'Despierta la primera noche.',
  'lesson.first-night.kill': 'La primera noche puede eliminar a alguien.',
  'lesson.first-night.protect': 'La primera noche protege a alguien.',
  'lesson.first-night.inspect': 'La primera noche averigua si alguien es un lobo.',
  'lesson.first-night.mark': 'La primera noche marca a alguien.',
  'lesson.revenge': 'Al quedar fuera, puede llevarse a quien quiera.',
};
