export const rulings = {
  'ruling.alpha-wolf':
    'La víctima se convierte en el acto, tenga o no protección. Un Vampiro no se convierte, y la mordedura se gasta igual.',
  'ruling.apprentice-exposer': 'Elegir a un lobo gasta el poder.',
  'ruling.apprentice-illusionist+illusionist':
    'Al investigar a esta persona, la respuesta es verdadera; la ilusión empieza con la siguiente investigación.',
  'ruling.illusionist': 'Investigar al Ilusionista por segunda vez no acaba con la ilusión.',
  'ruling.apprentice-seer':
    'Tras tomar el relevo, el Aprendiz es la Vidente para todos los roles que la buscan. Si el mazo no tiene Vidente, no hay relevo.',
  'ruling.assassin+cutthroat': 'Mata de día, y eso no gasta la votación de la aldea.',
  'ruling.auracabra+matchmaker+nosferatu':
    'Gana si queda entre los dos últimos, salvo que la otra persona aún pueda causarle la muerte de noche; una mordedura cuenta. Ningún bando gana mientras viva.',
  'ruling.big-bad-wolf':
    'El vecino se suma a cualquier otra víctima extra. Aunque dos personas tengan este rol, solo se suma uno.',
  'ruling.black-cat':
    'El Gato negro elige la víctima, y vuelve a elegir si señala a alguien ajeno al bando culpable. Si sobrevive, no gana.',
  'ruling.black-cat+blind-mary+bloody-mary':
    'Si la muerte no es culpa de la aldea ni de los lobos, no cambia de bando ni mata a nadie.',
  'ruling.blighted+outsider-wolf':
    'Su ataque se suma al de la manada, y cualquiera de los dos puede alcanzar a los lobos del otro.',
  'ruling.blind-mary': 'Fuera de su turno, mantiene los ojos cerrados. Si sobrevive, no gana.',
  'ruling.bloody-mary': 'Si sobrevive, gana cuando gana la aldea.',
  'ruling.bogeyman':
    'Si la manada tarda demasiado, anota «No elige»; la elección del Coco cuenta entonces como el ataque de la manada. Gana, vivo o muerto, cuando ninguna otra persona viva tiene un rol al que se llame después de la noche 1, y la partida sigue.',
  'ruling.copycat': 'Una muerte posterior al anuncio del amanecer cuenta como muerte de día.',
  'ruling.count-dracula':
    'La victoria se decide al amanecer, con las novias elegidas antes del día anterior.',
  'ruling.count-lycanthrope+the-count':
    'El círculo se divide justo enfrente de esta persona, y quien esté exactamente enfrente cuenta a la izquierda.',
  'ruling.cult-leader+the-blob':
    'Quien hereda el rol continúa la misma lista. Aun después de morir, gana si todos los vivos están en ella.',
  'ruling.cupid':
    'Los bandos de los enamorados se comparan al final de la partida, no al emparejarlos. Quien sobrevive a su pareja vuelve a su propio bando.',
  'ruling.cursed+blighted':
    'Se convierte al amanecer, reciba los ataques de la manada que reciba, así que investigarlo la noche de la mordedura no revela ningún lobo.',
  'ruling.cursed+blighted+diseased+infected+tough-guy+tough-girl':
    'Un ataque frenado por una protección, un rescate o un escudo no tiene efecto sobre este rol.',
  'ruling.den-mother': 'Se le indica lo que vio la Vidente, sea cierto o no.',
  'ruling.devotee': 'El lobo se elige al azar entre los vivos.',
  'ruling.diseased+infected':
    'Solo se contagian los lobos que lo mataron. Pierden también cualquier víctima extra.',
  'ruling.drunk':
    'La carta verdadera es un Hombre lobo, o una carta de la aldea que aún sea útil en la noche 3. Se nombra con los roles en juego y se la llama desde la noche 1. Hasta la noche 3, solo la ven las investigaciones que buscan lobos.',
  'ruling.empath+evil-empath':
    'La respuesta se basa en los lobos de verdad, y es no cuando la Vidente ha muerto.',
  'ruling.father-time':
    'Solo cuenta el reloj del debate, una vez al día. Gana vivo o muerto, y la partida sigue.',
  'ruling.flipper': 'Si muere, comparte el resultado del bando que eligió. Si llega vivo al final, pierde.',
  'ruling.frankensteins-monster':
    'Los poderes se acumulan y se usan en el turno del rol muerto. No se heredan bandos, formas de ganar, disfraces, obligaciones ni la participación en la caza de los lobos. El indulto del Príncipe se hereda sin el título. Al crear un mazo, la carta cuenta como +2.',
  'ruling.furry+sheepdog':
    'La obligación vale para todas las votaciones de un día cuyo reloj se agotó antes del primer veredicto.',
  'ruling.gladys+oracle-wolf+reactive-seer': 'Cada muerte da una noche de poder: la siguiente.',
  'ruling.grave-robber':
    'Quien lo sustituye muere pese a cualquier protección, y se anuncia con su propio rol. De noche, se despierta al Saqueador de tumbas tocándole el hombro.',
  'ruling.hoodlum':
    'Gana en cuanto muere la última persona marcada, si el Matón sigue vivo, y la partida continúa.',
  'ruling.illuminati+savant': 'Gana cuando quedan tres personas vivas o menos, y la partida sigue.',
  'ruling.infected':
    'Si la aldea fuera a ganar mientras él vive, ganan en su lugar los depredadores que tenía el mazo: los lobos y los vampiros o, a falta de ambos, los lobos que juegan por su cuenta.',
  'ruling.influencer': 'Cuando todos señalan, no suma ningún voto.',
  'ruling.investigator': 'Puede ser una de las tres personas, y se le indica en qué bando queda.',
  'ruling.kamikaze-wolf': 'En una primera noche sin ataques, la investigación no mata a nadie.',
  'ruling.leprechaun': 'Primero ve a las víctimas, y desvía un ataque por noche.',
  'ruling.magician':
    'Los trucos son investigar si alguien es lobo, proteger, salvar, matar y silenciar: una vez cada uno, a su elección.',
  'ruling.magistrate':
    'Invierte el veredicto en cualquier sentido, antes de que se muestre ninguna carta. Si anula una eliminación, la aldea puede volver a votar. Un Juez silenciado puede hacerlo con un gesto.',
  'ruling.mama-wolf+mystery-wolf':
    'La persona incriminada conserva su rol y su bando, no se entera y sigue incriminada toda la partida.',
  'ruling.mason':
    'Quien menciona a los Masones muere esa noche, y aun así comparte el resultado de su bando.',
  'ruling.master-tanner': 'Su victoria se mantiene pase lo que pase, y la partida sigue.',
  'ruling.matchmaker': 'En un grupo caben al menos dos personas.',
  'ruling.mentalist+soothsayer': 'Los solitarios solo comparten bando con quienes tienen su mismo rol.',
  'ruling.minion': 'A los lobos se les muestra quién es el Esbirro en su primer turno.',
  'ruling.minion+devotee': 'No se le muestran los Lobos rojos, que son rivales de la manada.',
  'ruling.mummer+the-mummy':
    'El control dura el día siguiente, y a la persona controlada se le muestra a quién seguir. Si hay dos controles sobre un mismo votante, o mutuos, vale el último. El control prevalece sobre cualquier obligación de voto.',
  'ruling.old-man': 'Muere la primera noche cuyo número supere al de lobos vivos.',
  'ruling.old-woman':
    'Un disparo, una mordedura o una explosión de día no afectan a la persona ausente. Una muerte por vínculo sí la alcanza.',
  'ruling.outcast':
    'Se llama a los roles de la aldea como siempre, pero no reciben respuesta ni gastan nada. El maleficio ya ha terminado cuando las muertes del amanecer desencadenan algo, y no impide ningún cambio de bando.',
  'ruling.reanimator': 'Se le pregunta antes de que cada muerte sea definitiva, al amanecer o de día.',
  'ruling.red-wolf':
    'Los Lobos rojos aparecen como lobos, deben morir para que gane la aldea, y ganan juntos cuando igualan a los demás y no vive ningún otro lobo. Un Vampiro vivo impide su victoria, igual que la de la manada.',
  'ruling.robber':
    'Se llama al Ladrón antes que a nadie. La víctima recibe la carta del Ladrón, se entera en el acto y juega con la aldea, sin poderes.',
  'ruling.sasquatch': 'Cualquier muerte durante el debate evita que Pie Grande se convierta ese día.',
  'ruling.seer': 'La Vidente no puede investigarse a sí misma.',
  'ruling.spawn+doppelganger':
    'Primero se heredan las cartas, así que el Engendro no se convierte si el último lobo tiene heredero. Quien hereda el Engendro se convierte en el acto si no quedan lobos.',
  'ruling.starving-wolf+martyr':
    'El Mártir que muere por la persona condenada cuenta como eliminado por votación, así que el Lobo hambriento no obtiene una segunda víctima.',
  'ruling.teenage-werewolf':
    'Se le pregunta a quien modera al anochecer. Queda exenta la persona silenciada o ausente, y también la que heredó el rol y aún no lo sabe.',
  'ruling.the-blob': 'Empieza a absorber en la noche 1 y deja de hacerlo al morir.',
  'ruling.the-cloak': 'Solo oculta a sus vecinos mientras vive.',
  'ruling.time-bandit':
    'Al morir, se une al bando que no tiene la culpa. Si la manada tarda demasiado, no mata a nadie.',
  'ruling.tough-girl':
    'Su duelo final solo se decide al amanecer. Si una votación la deja a solas con un lobo, ganan los lobos.',
  'ruling.vampire+nosferatu':
    'Una mordedura que nada activa caduca al anochecer. Una protección no la frena; un escudo, sí.',
  'ruling.vanillacabra':
    'Mueren tanto los Hombres lobo comunes como los Aldeanos comunes. Gana cuando no quedan ni unos ni otros, y la partida sigue.',
  'ruling.virginia-woolf': 'El vínculo caduca al final de su último día.',
  'ruling.warlock': 'La otra persona solo muere si nada más ha salvado a la primera.',
  'ruling.wise-old-man':
    'Ve a las personas, no sus roles. El ataque de la manada lo mata igualmente, y la investigación extra de la Vidente es esa misma noche.',
  'ruling.witch+warlock':
    'Ve a todas las personas atacadas hasta ese momento de la noche, tengan o no protección. Salvar a una frena todos los ataques de esa noche contra ella.',
  'ruling.wolverine':
    'La distancia se cuenta en asientos de personas vivas, por el camino más corto. Si hay empate, se hace el ruido. Solo cuenta la elección de la propia manada, acabe donde acabe el ataque.',
};
