export const roles = {
  'alphaWolf.call':
    'Si ayer cayó un lobo, puedes señalar a la víctima de la manada para convertirla en lobo.',
  'alphaWolf.hint': 'Toca a la víctima para convertirla. Puede pasar.',
  'alphaWolf.bite.spent': 'Ya se usó la mordedura.',
  'alphaWolf.bite.used': '{actor} ya usó la mordedura {role_of}.',
  'alphaWolf.idle': 'Ayer no murió ningún lobo.',
  'alphaWolf.turn': 'Convertir',
  'alphaWolf.notVictim': '{player} no es la víctima de la manada.',

  'assassin.onceADay': 'Una vez al día.',

  'assassinWolf.ask':
    'Silencio, por favor. {actor}, puedes llevarte contigo a alguien que tengas al lado. Señala a quién.',
  'log.assassinWolf.tookDown': '{actor}, {role_the}, se llevó por delante a {target}.',

  'auraSeer.call': 'Señala a alguien y sabrás si tiene un rol especial.',
  'auraSeer.hint': 'Toca a quien elija. Pulgar arriba: rol especial.',

  'auracabra.call': 'Señala a tu presa.',
  'auracabra.hint': 'Toca a cada persona que señale. Solo mueren los roles especiales.',

  'beholder.call': 'Voy a señalar a la Vidente.',
  'beholder.hint': 'Señala con claridad, sin moverte de tu sitio.',

  'bigBadWolf.reminder':
    'Gracias a {actor}, {role_the}, la manada puede sumar a un vecino de su primera víctima.',
  'bigBadWolf.signs': 'Si pido más con un gesto, pueden sumar a un vecino de su víctima.',

  'blackCat.ask': 'Silencio, por favor. {actor}, señala a alguien del bando que te eliminó.',
  'blackCat.blame': '{team, select, werewolf {Fue el bando de los lobos.} other {Fue el bando de la aldea.}}',
  'log.blackCat.jinxed': '{actor}, {role_the}, le trajo mala suerte a {target}.',

  'blighted.call': 'Si la manada te ha convertido en lobo, señala a tu víctima.',
  'blighted.idle': 'No se ha convertido.',

  'blindMary.call': 'Si estás fuera del juego, señala a quien te vas a llevar contigo.',

  'bloodyMary.call': 'Si estás fuera del juego, señala a alguien del bando culpable.',
  'bloodyMary.signs': 'Si subo el pulgar, fueron los lobos; si lo bajo, la aldea.',
  'log.bloodyMary.won': '{actor} sobrevivió con la aldea.',

  'bodyguard.call': 'Señala a quien vas a proteger esta noche.',
  'bodyguard.hint': 'Toca a quien señale. No puede repetir dos noches seguidas.',

  'bogeyman.call': 'Señala a tu víctima, por si la manada tardó demasiado.',
  'bogeyman.hint': 'Toca a quien señale. Solo cuenta si la manada no eligió.',
  'bogeyman.reminder': 'Si la manada tarda, toca «No elige»: entonces decide {actor}, {role_the}.',
  'log.bogeyman.setPackOn': '{actor}, {role_the}, lanzó a la manada indecisa contra {target}.',
  'log.bogeyman.won': 'La noche quedó solo para {actor}.',

  'chupacabra.call': 'Señala a tu presa.',
  'chupacabra.hint': 'Toca a quien señale. Mientras quede un lobo vivo, solo muere si es lobo.',

  'copycat.call': 'Señala a quien vas a imitar.',
  'log.copycat.followed': '{actor}, {role_the}, siguió a {target} a la tumba.',

  'countDracula.call': 'Señala a tu próxima novia.',
  'log.countDracula.courted': '{actor}, {role_the}, cortejó a {targets}.',
  'log.countDracula.won': '{actor} conservó a tres novias con vida durante un día y una noche.',

  'countLycanthrope.call':
    'Te mostraré cuántos lobos hay en cada mitad del círculo, y moveré la mano hacia la mitad de la Vidente.',
  'countLycanthrope.hint': 'Señala dónde se juntan las mitades y haz las dos señas.',

  'cultLeader.call': 'Señala a quienes vas a reclutar esta noche.',
  'cultLeader.hint': 'Toca a cada persona que señale. A los reclutas no se les avisa.',
  'log.cultLeader.recruited': '{actor}, {role_the}, reclutó a {targets}.',
  'log.cultLeader.won': '{actor} ha metido a todo el mundo en la secta.',

  'cupid.call': 'Señala a las dos personas que se van a enamorar.',
  'cupid.hint': 'Toca a las dos. Cupido puede ser una de ellas.',
  'cupid.lovers': 'Enamorados',
  'cupid.lovers.lead': 'Si ahora te toco el hombro, eres parte de la pareja de enamorados.',
  'cupid.lovers.call': 'Mírense bien. Si una mitad de la pareja queda fuera del juego, la otra también.',
  'cupid.lovers.hint': 'Da la vuelta entera al círculo y toca el hombro de las dos personas.',
  'log.cupid.paired': '{actor}, {role_the}, hizo que {targets} se enamoraran.',

  'cursed.call': 'Te voy a indicar si te has convertido en lobo.',
  'cursed.signs': 'Pulgar abajo: todavía no. Pulgar arriba: desde ahora despiertas con la manada.',
  'cursed.hint': 'Pulgar arriba: desde ahora despierta con la manada.',

  'cutthroat.kill.spent': 'Ya se usó la mirada mortal.',
  'cutthroat.kill.used': '{actor} ya usó la mirada mortal {role_of}.',

  'denMother.call': 'Te voy a indicar si la Vidente ha encontrado un lobo esta noche.',
  'denMother.signs': 'Pulgar arriba es sí; pulgar abajo, no; y brazos cruzados, que la Vidente ya no está.',
  'denMother.hint': 'Pulgar arriba si encontró un lobo, abajo si no, y brazos cruzados si la Vidente murió.',

  'devotee.call': 'Voy a señalar a un lobo que aún no conoces.',
  'devotee.hint': 'El tablero elige qué lobo mostrar.',

  'direWolf.call': 'Señala a tu camarada. Si queda fuera del juego, tú también.',
  'log.direWolf.chose': '{actor}, {role_the}, eligió a {targets} como camarada.',

  'doppelganger.call': 'Señala a alguien. Cuando quede fuera, heredarás su rol.',

  'dreamwolf.reminder': '{actor}, {role_the}, ya caza. Tócale el hombro si no abre los ojos.',
  'dreamwolf.signs':
    'Si alguna vez le toco el hombro a alguien que duerme, es un lobo que despierta y se une a la manada.',
  'log.dreamwolf.woke': 'Eso solo despertó al Lobo dormilón, que se unió a la manada.',

  'drunk.call': 'Ya se te despejó la cabeza. Mira quién eres en realidad.',
  'drunk.hint': 'Muéstrale la carta que se apartó.',

  'elusiveSeer.call': 'Voy a señalar a todos los Aldeanos comunes.',
  'elusiveSeer.hint': 'Señálalos uno por uno.',

  'empath.call': 'Te voy a indicar si hay un lobo junto a la Vidente.',
  'empath.hint': 'Pulgar arriba: sí lo hay.',

  'exposer.call': '¿Quieres que por la mañana anuncie el rol de alguien? Si es así, señala a esa persona.',
  'exposer.exposure.spent': 'Ya se usó el pregón.',
  'exposer.exposure.used': '{actor} ya usó el pregón {role_of}.',
  'log.exposer.chose': '{actor}, {role_the}, decidió revelar el rol de {targets}.',

  'log.eyeOfTheSeer.gone': 'Sin {actor}, {role_the}, la Vidente dejó de ver lobos para siempre.',

  'fangFace.reminder': '{actor}, {role_the}, es el último lobo. Tócale el hombro si no abre los ojos.',

  'fatherTime.reminder': '{actor}, {role_the}, necesita días cronometrados: usa el reloj del debate.',
  'log.fatherTime.won': '{actor} vio agotarse tres veces el reloj del día.',

  'flipper.call': 'Elige tu bando e indícamelo con el pulgar.',
  'flipper.hint': 'Toca el bando que elija.',

  'log.fruitBrute.alone': 'El Lobo vegetariano no mata a solas.',

  'furry.reminder': '{actor}, {role_the}, debe votar por perdonar, porque se agotó el reloj.',

  'gemini.hint': 'Dales un momento para encontrarse.',

  'ghost.reminder':
    '{actor}, {role_the}, puede dar hoy una letra a la mesa: ni nombres ni iniciales. Pídesela.',
  'log.ghost.died': '{actor}, {role_the}, solo estaba de paso por este mundo.',

  'gladys.call':
    'Si acabas de perder a un vecino, te indicaré si alguno de tus vecinos ha despertado esta noche.',
  'gladys.hint': 'Pulgar arriba: alguno despertó.',
  'gladys.idle': 'No acaba de morir ningún vecino: no hagas ninguna seña.',

  'graveRobber.ask': '{actor}, señala a quien ocupará tu lugar.',
  'graveRobber.hint':
    '{actor}, {role_the}, va a morir. Pídele que señale a otra persona; de noche, tócale antes el hombro.',
  'graveRobber.guide':
    '{role_The} va a morir. Pídele que señale a otra persona; de noche, tócale antes el hombro.',
  'graveRobber.escape.spent': 'Ya se usó la huida.',
  'graveRobber.escape.used': '{actor} ya usó la huida {role_of}.',
  'log.graveRobber.escaped': 'El Saqueador de tumbas metió a {target} en la fosa en su lugar.',
  'log.graveRobber.robbed': '{actor}, {role_the}, ocupó el lugar de {target}.',

  'hoodlum.call': 'Señala a quienes quieres ver caer antes que tú: una persona por cada lobo.',
  'hoodlum.hint': 'Toca a cada persona que elija, y pide más con la mano hasta completar.',
  'log.hoodlum.won': '{actor} duró más que todas las personas que marcó.',

  'hunter.ask': 'Silencio, por favor. {actor}, puedes llevarte a alguien contigo. Señala a quién.',

  'huntress.call': '¿Vas a disparar esta noche? Si es así, señala a quién.',
  'huntress.shot.spent': 'Ya se usó el disparo.',
  'huntress.shot.used': '{actor} ya usó el disparo {role_of}.',

  'illusionArtist.call':
    'Señala a alguien. Esta noche, la Vidente recibirá una respuesta falsa sobre esa persona.',
  'log.illusionArtist.veiled': '{actor}, {role_the}, disfrazó a {targets}.',

  'log.infected.won': '{actor}, {role_the}, sobrevivió, y la enfermedad se extendió.',

  'influencer.eliminates':
    '{actor}, {role_the}, suma un voto por eliminar. Si cuentas mentalmente, añádelo. Con empate no muere nadie.',
  'influencer.spares':
    '{actor}, {role_the}, suma un voto por perdonar. Si cuentas mentalmente, añádelo. Con empate no muere nadie.',

  'log.innocent.gone':
    'Perder a {actor}, {role_the}, obligó a pasar un día votando hasta que cayera alguien del bando de los lobos.',

  'insomniac.call': 'Te voy a indicar si alguno de tus vecinos ha despertado esta noche.',
  'insomniac.hint': 'Pulgar arriba: alguno despertó.',

  'investigator.call': 'Señala a tres personas en asientos seguidos.',
  'investigator.signs':
    'Si subo el pulgar, hay un lobo entre ellas y te unes a la aldea. Si lo bajo, te unes a los lobos.',
  'investigator.hint': 'Toca a las tres. Pulgar arriba: se une a la aldea. Abajo: a los lobos.',
  'investigator.inARow': 'Deben ser tres asientos seguidos. Elige uno junto a otro.',

  'log.kamikazeWolf.struck': '{actor}, {role_the}, notó la mirada y se lanzó sobre {target}.',
  'log.kamikazeWolf.fell': '{actor}, {role_the}, cayó junto con {target}.',

  'leprechaun.call':
    'Si la manada tiene víctima, la señalaré. Para desviar a los lobos, señala a alguien que esté a su lado.',
  'leprechaun.divert': 'Desviar',
  'log.leprechaun.diverted': '{actor}, {role_the}, desvió hacia {target} a los lobos que iban tras {other}.',

  'log.loneWolf.won': '{actor} es el último lobo, y ya no puede perder una votación.',

  'madDestroyer.ask':
    'Silencio, por favor. {actor}, señala a tu izquierda o a tu derecha. Puede que gente de ese lado se vaya contigo.',
  'madDestroyer.hint':
    '{actor}, {role_the}, se lleva a tantas personas como lobos hay, menos una. Toca el lado que señale.',
  'madDestroyer.guide':
    '{role_The} se lleva a tantas personas como lobos hay, menos una. Toca el lado que señale.',
  'log.madDestroyer.destroyed': '{actor}, {role_the}, destruyó a {target}.',

  'magician.call':
    'Un dedo para investigar, dos para proteger, tres para salvar, cuatro para eliminar, cinco para silenciar. Luego señala.',
  'magician.signs':
    'Cada truco sirve una vez. Para esperar, niega con la cabeza. Si subo el pulgar, es un lobo.',
  'magician.hint':
    'Toca el truco y luego a la persona. Cada uno sirve una vez. Si quiere salvar, señálale a quién atacaron.',
  'magician.check.spent': 'Ya se usó el truco de investigar.',
  'magician.check.used': '{actor} ya usó el truco {role_of} para investigar.',
  'magician.guard.spent': 'Ya se usó el truco de proteger.',
  'magician.guard.used': '{actor} ya usó el truco {role_of} para proteger.',
  'magician.save.spent': 'Ya se usó el truco de salvar.',
  'magician.save.used': '{actor} ya usó el truco {role_of} para salvar.',
  'magician.kill.spent': 'Ya se usó el truco de matar.',
  'magician.kill.used': '{actor} ya usó el truco {role_of} para matar.',
  'magician.silence.spent': 'Ya se usó el truco de silenciar.',
  'magician.silence.used': '{actor} ya usó el truco {role_of} para silenciar.',
  'log.magician.vanished': '{actor}, {role_the}, hizo desaparecer a {target}.',

  'magistrate.hint': '{actor}, {role_the}, puede invertir este veredicto. Espera un momento por si habla.',
  'magistrate.guide': '{role_The} puede invertir este veredicto. Espera un momento por si habla.',
  'magistrate.overturn': 'Se invierte',
  'magistrate.pass': 'Se mantiene',
  'magistrate.ruling.spent': 'Ya se usó el veto.',
  'magistrate.ruling.used': '{actor} ya usó el veto {role_of}.',
  'log.magistrate.overturned': '{actor}, {role_the}, invirtió el veredicto.',

  'mamaWolf.call': 'Señala a quien la Vidente confundirá con un lobo.',

  'martyr.hint':
    '{actor}, {role_the}, puede ofrecerse a morir en su lugar. Espera un momento antes de mostrar ninguna carta.',
  'martyr.guide':
    '{role_The} puede ofrecerse a morir en su lugar. Espera un momento antes de mostrar ninguna carta.',
  'martyr.volunteer': 'Se ofrece',
  'martyr.pass': 'No se ofrece',
  'martyr.sacrifice.spent': 'Ya se usó el sacrificio.',
  'martyr.sacrifice.used': '{actor} ya usó el sacrificio {role_of}.',
  'log.martyr.steppedForward': '{actor}, {role_the}, dio un paso al frente.',
  'log.martyr.died': '{actor} ocupó el lugar de {target}.',

  'mason.hint': 'Dales un momento. Desde ahora, quien mencione a los Masones muere esa noche.',
  'mason.signs': 'Y que lo oiga todo el mundo: quien hable de los Masones no llegará a la mañana siguiente.',
  'mason.mentioned': 'Mención a Masones',
  'log.mason.mentioned': '{player} mencionó a los Masones y se condenó a morir esa noche.',
  'log.mason.spokeOf': '{target} pagó por hablar de los Masones.',

  'log.masterTanner.won': '{actor} aguantó lo necesario y luego logró salir.',

  'matchmaker.call': 'Señala a las personas cuyos destinos vas a unir.',
  'matchmaker.hint': 'Toca a cada persona que señale. El vínculo dura hasta el final de la próxima noche.',
  'log.matchmaker.tied': '{actor}, {role_the}, unió a {targets}.',

  'mayor.reminder':
    'El voto de {actor}, {role_the}, vale doble en secreto. Si cuentas mentalmente, suma ese voto a su lado. Con empate no muere nadie.',

  'mentalist.call': 'Señala a dos personas y sabrás si son del mismo bando.',

  'minion.call': 'Voy a señalar a los lobos a los que sirves.',
  'minion.hint': 'Señálalos uno por uno.',
  'minion.signs': 'La persona que voy a señalar ayuda a la manada.',
  'minion.reminder':
    '{actor}, {role_the}, sirve a la manada. Señala a esa persona para que los lobos sepan quién es.',

  'mortician.call': '¿Vas a eliminar a alguien esta noche? Si es así, señala a quién.',
  'mortician.idle': 'Ya enterró a un lobo: su trabajo terminó.',
  'log.mortician.buried': '{actor}, {role_the}, enterró a {target}.',

  'mountainWolf.call': 'Señala a tus sospechosos y sabrás si la Vidente está entre ellos.',
  'mountainWolf.hint': 'Toca a cada persona que elija y da una sola respuesta.',

  'mummer.call':
    'Señala a quien mañana deberá votar igual que tú. Quien sienta mi mano en el hombro, que abra los ojos para ver a quién debe seguir.',

  'mysteryWolf.call': 'Señala a alguien a quien la Vidente confundirá con un lobo.',

  'mysticSeer.call': 'Señala a la persona cuyo rol quieres ver.',

  'necromancer.call': 'Señala a dos personas. Si una queda fuera antes del amanecer, la otra también.',
  'necromancer.hint': 'Toca a las dos.',
  'log.necromancer.bound': '{actor}, {role_the}, unió los destinos de {targets}.',

  'nosferatu.call': 'Señala a quien vas a morder.',

  'nostradamus.call': '¿Quién ganará? Indícamelo con el pulgar.',
  'nostradamus.hint': 'Toca el bando que indique su pulgar.',
  'log.nostradamus.won': '{actor} lo vio venir.',
  'log.nostradamus.foretold':
    '{actor}, {role_the}, predijo la victoria de {team, select, village {la aldea} werewolf {los lobos} other {los vampiros}}.',

  'log.oldMan.died': '{actor}, {role_the}, llegó al final de sus días.',

  'oldWoman.call': 'Señala a quien pasará el día de mañana lejos de la aldea.',
  'log.oldWoman.sentAway': '{actor}, {role_the}, mandó de viaje a {targets}.',

  'oneEyedSeer.call': 'Señala a quien le vas a echar el ojo.',
  'oneEyedSeer.idle':
    'No hay respuesta mientras {players_count, plural, one {viva} other {vivan}} {players}.',

  'oracle.call': '¿Usas esta noche tu visión para ver el rol de alguien? Si es así, señala a esa persona.',
  'oracle.hint': 'Toca a quien elija y muestra esa carta en tu pantalla. Puede pasar.',
  'oracle.vision.spent': 'Ya se usó la visión.',
  'oracle.vision.used': '{actor} ya usó la visión {role_of}.',

  'oracleWolf.call': 'Si acaba de caer un lobo, señala a la persona cuyo rol quieres ver.',
  'oracleWolf.idle': 'No acaba de morir ningún lobo.',

  'log.outcast.gone': 'Perder a {actor}, {role_the}, dejó a la aldea sin poderes la noche siguiente.',

  'outsiderWolf.call': 'Señala a tu propia víctima.',

  'pacifist.reminder': '{actor}, {role_the}, debe votar por perdonar.',

  'paranormalInvestigator.call':
    '¿Vas a investigar esta noche? Si es así, señala a alguien y sabrás si esa persona o alguno de sus vecinos es un lobo.',
  'paranormalInvestigator.hint':
    'Toca a la persona del medio. Pulgar arriba: hay un lobo entre las tres. Puede pasar.',
  'paranormalInvestigator.investigation.spent': 'Ya se usó la investigación.',
  'paranormalInvestigator.investigation.used': '{actor} ya usó la investigación {role_of}.',

  'petWolf.call': 'Señala a tu dueño. Si tú quedas fuera del juego, esa persona también.',
  'log.petWolf.chose': '{actor}, {role_the}, se hizo mascota de {targets}.',

  'prairieWolf.call': 'Señala a quien creas que es la Vidente.',

  'priest.call':
    '¿Quieres bendecir a alguien para frenar el próximo ataque que sufra? Si es así, señala a quién.',
  'priest.blessing.spent': 'Ya se usó la bendición.',
  'priest.blessing.used': '{actor} ya usó la bendición {role_of}.',
  'log.priest.blessed': '{actor}, {role_the}, bendijo a {targets}.',

  'prince.pardon.spent': 'Ya se usó el indulto.',
  'prince.pardon.used': '{actor} ya usó el indulto {role_of}.',
  'prince.warning':
    '{actor}, {role_the}, sobrevive a una votación. Anota el veredicto antes de decir que alguien queda fuera.',
  'log.prince.pardoned': '{player} es el Príncipe, y por esta vez recibe el indulto.',
  'log.prince.survived': 'El Príncipe sobrevive a una votación.',

  'log.professorImpatience.gone':
    'Perder a {actor}, {role_the}, duplicó el ritmo para siempre: dos eliminaciones por día y dos víctimas por noche.',

  'reactiveSeer.call':
    'Si ayer la aldea perdió a uno de los suyos, puedes señalar a quien quieras investigar.',
  'reactiveSeer.idle': 'Ayer no murió nadie del bando de la aldea.',

  'reanimator.ask': 'La suerte de {player} pende de un hilo. Que no se muestre aún ninguna carta.',
  'reanimator.hint': '{actor}, {role_the}, puede hablar ahora y morir para devolverle la vida.',
  'reanimator.guide': '{role_The} puede hablar ahora y morir para devolverle la vida.',
  'reanimator.revive': 'Da su vida',
  'reanimator.pass': 'Nadie habla',
  'reanimator.revival.spent': 'Ya se usó la reanimación.',
  'reanimator.revival.used': '{actor} ya usó la reanimación {role_of}.',
  'log.reanimator.revived': '{actor}, {role_the}, le devolvió la vida.',
  'log.reanimator.died': '{actor} dio la vida por {target}.',

  'redWolf.call': 'Señalen a su víctima.',
  'log.redWolf.won': 'Ya no hay votos que puedan con su manada.',

  'revealer.call': '¿Lo arriesgas todo esta noche por descubrir a un lobo? Si es así, señala a quién.',
  'log.revealer.unmasked': '{actor}, {role_the}, desenmascaró a {target}.',

  'reviler.call':
    '¿Lo arriesgas todo esta noche por dar con un aldeano de rol especial? Si es así, señala a quién.',
  'log.reviler.struck': '{actor}, {role_the}, fulminó a {target}.',

  'robber.call':
    'Señala a quien le vas a robar la carta. Quien sienta mi mano en el hombro, que abra los ojos para ver su nueva carta.',
  'robber.hint': 'Toca aquí a quien elija y luego intercambia las dos cartas.',
  'robber.theft.spent': 'Ya se usó el robo.',
  'robber.theft.used': '{actor} ya usó el robo {role_of}.',

  'savant.call': 'Puedes señalar a un Aldeano común para eliminarlo.',
  'savant.idle': 'El Erudito solo mata si se repartieron tres lobos o más.',
  'savant.notPlain': '{player} no es un Aldeano común.',
  'log.savant.killed': '{actor}, {role_the}, se deshizo de {target}.',

  'seer.call': 'Señala a quien quieres investigar.',

  'sheepdog.reminder': '{actor}, {role_the}, debe votar por eliminar, porque se agotó el reloj.',

  'soothsayer.call': 'Señala a dos personas y sabrás si son del mismo bando.',

  'sorcererWolf.call': 'Si no ha caído ningún lobo, señala a quien creas que es la Vidente.',
  'sorcererWolf.idle': 'Ya murió un lobo: la búsqueda terminó.',

  'sorceress.call': 'Señala a quien creas que es la Vidente.',

  'spellcaster.call': 'Señala a quien mañana se quedará sin voz.',
  'spellcaster.hint': 'Toca a quien señale. Nunca dos veces a la misma persona.',

  'log.spoiler.won': '{actor} llegó al final y robó la victoria.',

  'spy.call': 'Voy a señalar a quien ha investigado la Vidente esta noche.',
  'spy.hint': 'No reveles ni la respuesta ni quién es la Vidente.',

  'starvingWolf.call':
    'Si ayer nadie quedó fuera por votación, puedes señalar a un vecino de la víctima de la manada.',
  'starvingWolf.idle': 'Hace falta un día en que nadie quede fuera por votación.',
  'log.starvingWolf.attacked': '{actor}, {role_the}, atacó también a {target}.',

  'log.tanner.won': '{actor} quería salir desde el principio.',
  'tanner.warning': '{actor}, {role_the}, gana si queda fuera por votación. Que no se te note.',

  'teenageWerewolf.reminder': '{actor}, {role_the}, debe decir hoy «lobo» u «hombre lobo». Presta atención.',
  'teenageWerewolf.hint': '{actor}, {role_the}, debía decir hoy «lobo» u «hombre lobo». ¿Lo dijo?',
  'teenageWerewolf.guide': '{role_The} debía decir hoy «lobo» u «hombre lobo». ¿Lo dijo?',
  'teenageWerewolf.forgot': 'Lo olvidó',
  'teenageWerewolf.pass': 'Lo dijo',
  'teenageWerewolf.excused': 'Hoy nadie tenía que decir la palabra.',
  'log.teenageWerewolf.died': '{actor}, {role_the}, no llegó a decir la palabra.',

  'theBlob.call': '¿Hacia dónde te extiendes? Señala a tu izquierda o a tu derecha.',
  'theBlob.hint': 'Toca el lado que señale. El tablero hace el resto cada noche.',
  'log.theBlob.won': '{actor} ha absorbido a todo el mundo.',
  'log.theBlob.absorbed': '{actor}, {role_the}, absorbió a {targets}.',

  'theCount.call': 'Te mostraré cuántos lobos hay en cada mitad del círculo: a tu izquierda y a tu derecha.',
  'theCount.hint': 'Señala dónde se juntan las mitades y muestra con los dedos el número de cada lado.',

  'theMummy.call':
    'Señala a quien mañana votará igual que tú. Quien sienta mi mano en el hombro, que abra los ojos para ver a quién debe seguir.',

  'theThing.call': 'Puedes tocarle la mano a uno de tus vecinos. Los vecinos siguen con los ojos cerrados.',
  'theThing.hint': 'Dale un momento. No hay nada que anotar.',

  'timeBandit.signs': 'Si alguna vez cuento hacia atrás con los dedos, elijan antes de que termine.',
  'log.timeBandit.hurried':
    '{actor}, {role_the}, robó el tiempo y le dejó a la manada 5 segundos para elegir.',
  'log.timeBandit.shortened':
    '{actor}, {role_the}, robó el tiempo y redujo los días siguientes a 60 segundos.',

  'log.toughGirl.won': '{actor}, {role_the}, le hizo frente al último lobo.',

  'troublemaker.call': '¿Quieres provocar mañana una segunda votación? Si es así, asiente.',
  'troublemaker.hint': 'Si asiente, mañana hay dos eliminaciones.',
  'troublemaker.trouble.spent': 'Ya se usó la segunda votación.',
  'troublemaker.trouble.used': '{actor} ya usó la segunda votación {role_of}.',
  'troublemaker.nod': 'Asiente',
  'log.troublemaker.stirred': '{actor}, {role_the}, provocó una segunda eliminación.',

  'vampire.call': 'Señalen a quien van a morder.',
  'vampire.knowKin': 'Miren a su alrededor: este es su clan.',
  'log.vampire.immune': 'Los lobos no pueden matar a un Vampiro.',

  'vanillacabra.call': 'Señala a tu presa.',
  'vanillacabra.hint': 'Toca a cada persona que señale. Solo mueren los Aldeanos y Hombres lobo comunes.',
  'log.vanillacabra.won': '{actor} duró más que todos los Aldeanos y Hombres lobo comunes.',

  'villageIdiot.reminder': '{actor}, {role_the}, debe votar por eliminar.',

  'virginiaWoolf.call': 'Señala a alguien. Si tú quedas fuera del juego pronto, esa persona también.',
  'log.virginiaWoolf.frightened': '{actor}, {role_the}, asustó a {targets}.',

  'warlock.call':
    'Si hay alguna víctima, la señalaré. Para salvarla, señálala, y luego a quien caerá en su lugar.',
  'warlock.hint': 'Toca a la víctima que salva y luego a quien muere en su lugar. Puede pasar.',
  'warlock.trade.spent': 'Ya se usó el trueque.',
  'warlock.trade.used': '{actor} ya usó el trueque {role_of}.',
  'warlock.trade': 'Trueque',
  'log.warlock.traded': '{actor}, {role_the}, entregó la vida de {target} a cambio de la de {other}.',

  'werewolf.call': 'Señalen a la víctima de esta noche.',
  'log.werewolf.attacked': 'Los lobos atacaron a {target}.',

  'wiseOldMan.call': 'Voy a señalar a quienes tienen un rol especial en el bando de la aldea.',
  'wiseOldMan.hint': 'Señala a cada persona, sin mostrar roles.',
  'log.wiseOldMan.died': '{actor}, {role_the}, ya no tenía más que decir.',

  'witch.call': 'Si hay alguna víctima, la señalaré. ¿Quieres salvarla, o envenenar a otra persona?',
  'witch.signs': 'Solo una vez: señala, o niega con la cabeza para esperar.',
  'witch.potion.spent': 'Ya se usó la poción.',
  'witch.potion.used': '{actor} ya usó la poción {role_of}.',
  'witch.cure.spent': 'Ya se usó la cura.',
  'witch.cure.used': '{actor} ya usó la cura {role_of}.',
  'witch.poison.spent': 'Ya se usó el veneno.',
  'witch.poison.used': '{actor} ya usó el veneno {role_of}.',
  'witch.poison': 'Veneno',
  'witch.cure.call': 'Si hay alguna víctima, la señalaré. Para usar tu cura, señálala.',
  'witch.poison.call': 'Para usar tu veneno, señala a quien quieras envenenar.',
  'log.witch.poisoned': '{actor}, {role_the}, envenenó a {target}.',

  'log.wolfCub.gone': '{actor}, {role_the}, ya no está. La manada se cobra dos víctimas la próxima noche.',

  'zombie.call': 'Señala a quien vas a morder. No volverá a votar.',
  'log.zombie.ate': '{actor}, {role_the}, le hincó el diente a {targets}.',
  'log.zombie.won': '{actor} ha mordido a toda la aldea.',
};
