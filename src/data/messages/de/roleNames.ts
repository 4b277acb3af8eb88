import type { Grammar } from '../language';

export const ROLE_NAMES: Grammar['roles'] = {
  'alpha-wolf': {
    name: 'Alphawolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Kann einmal pro Partie das Opfer des Rudels zum Werwolf machen, statt es zu töten, wenn am Tag davor ein Wolf gestorben ist.',
  },
  'apprentice-exposer': {
    name: 'Enthüller-Lehrling',
    gender: 'm',
    description:
      'Wählt einmal pro Partie nachts eine Person, deren Rolle am Morgen verkündet wird. Ist sie ein Wolf, wird nichts verkündet, und die Chance ist vertan.',
  },
  'apprentice-illusionist': {
    name: 'Illusions-Lehrling',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Prüft ihn die Seherin, ist die nächste Antwort an sie gelogen.',
  },
  'apprentice-seer': {
    name: 'Seherlehrling',
    gender: 'm',
    description:
      'Wartet auf seine Stunde. Stirbt die Seherin, tritt er an ihre Stelle und prüft jede Nacht eine Person.',
  },
  assassin: {
    name: 'Attentäter',
    gender: 'm',
    description: 'Kann einmal pro Tag eine Person neben sich durch Blickkontakt töten.',
  },
  'assassin-wolf': {
    name: 'Attentäter-Wolf',
    gender: 'm',
    description: 'Jagt mit dem Rudel. Wird er getötet, darf er eine Person neben sich mitnehmen.',
  },
  'aura-seer': {
    name: 'Aura-Seherin',
    gender: 'f',
    description:
      'Erfährt jede Nacht, ob eine Person eine Sonderrolle hat, also weder einfacher Dorfbewohner noch einfacher Werwolf ist.',
  },
  auracabra: {
    name: 'Auracabra',
    gender: 'm',
    description:
      'Lauert jede Nacht so vielen Personen auf, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber einer. Wer eine Sonderrolle hat, stirbt. Gewinnt allein, wenn er unter den letzten zwei ist.',
  },
  beholder: {
    name: 'Beobachter',
    gender: 'm',
    description: 'Erfährt in der ersten Nacht, wer die Seherin ist.',
  },
  'big-bad-wolf': {
    name: 'Großer böser Wolf',
    gender: 'm',
    weak: 'Große böse Wolf',
    oblique: 'Großen bösen Wolf',
    description:
      'Jagt mit dem Rudel. Solange er lebt, darf das Rudel jede Nacht auch eine Person neben dem Opfer töten.',
  },
  'black-cat': {
    name: 'Schwarze Katze',
    gender: 'f',
    description:
      'Wird sie getötet, reißt sie eine Person aus dem schuldigen Team mit und wechselt zur Gegenseite. Überlebt sie, gewinnt sie nicht.',
  },
  blighted: {
    name: 'Verdorbener',
    gender: 'm',
    weak: 'Verdorbene',
    oblique: 'Verdorbenen',
    description:
      'Beginnt beim Dorf. Greift ihn das Rudel an, überlebt er als neuer Wolf, der allein jagt und jede Nacht ein zusätzliches Opfer reißt.',
  },
  'blind-mary': {
    name: 'Blinde Mary',
    gender: 'f',
    description:
      'Hat bis zu ihrem Tod kein Team und stellt sich dann gegen die Seite, die sie getötet hat. Aus dem Grab tötet sie jede Nacht eine beliebige Person. Überlebt sie, gewinnt sie nicht.',
  },
  'bloody-mary': {
    name: 'Bloody Mary',
    gender: 'proper',
    description:
      'Stirbt sie, wendet sie sich gegen das Team, das sie getötet hat, und holt sich jede Nacht eine Person daraus. Überlebt sie, gewinnt sie mit dem Dorf.',
  },
  bodyguard: {
    name: 'Leibwächter',
    gender: 'm',
    description:
      'Schützt jede Nacht eine Person bis zum Morgen, aber nie dieselbe in zwei Nächten hintereinander.',
  },
  bogeyman: {
    name: 'Butzemann',
    gender: 'm',
    description:
      'Wählt das Opfer, wenn sich die Wölfe nicht rechtzeitig einigen. Gewinnt, sobald alle anderen tot sind, die nachts handeln.',
  },
  chupacabra: {
    name: 'Chupacabra',
    gender: 'm',
    description:
      'Greift jede Nacht eine Person an. Solange es Wölfe gibt, sterben daran nur Wölfe, danach alle. Gewinnt, wenn nur noch er lebt. Vor seinem Tod kann kein Team gewinnen.',
  },
  copycat: {
    name: 'Nachahmer',
    gender: 'm',
    description:
      'Wählt in der ersten Nacht eine Person. Stirbt sie am Tag, übernimmt er ihre Rolle und Seite. Stirbt sie nachts, stirbt er mit.',
  },
  'count-dracula': {
    name: 'Graf Dracula',
    gender: 'proper',
    description:
      'Wählt jede Nacht eine Braut. Gewinnt allein, sobald er und drei Bräute einen ganzen Tag und eine Nacht überlebt haben.',
  },
  'count-lycanthrope': {
    name: 'Graf Lykanthrop',
    gender: 'proper',
    description:
      'Hält zu den Wölfen, ist aber keiner. Erfährt in der ersten Nacht, wie viele Wölfe in jeder Hälfte des Kreises sitzen und in welcher die Seherin sitzt.',
  },
  'cult-leader': {
    name: 'Kultführer',
    gender: 'm',
    description:
      'Wirbt jede Nacht heimlich so viele Personen an, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber eine. Gewinnt allein, sobald alle anderen Lebenden im Kult sind.',
  },
  cupid: {
    name: 'Amor',
    gender: 'proper',
    description:
      'Macht in der ersten Nacht zwei Personen zu Verliebten: Stirbt die eine, stirbt auch die andere. Verliebte aus verschiedenen Teams gewinnen nur als die letzten zwei.',
  },
  cursed: {
    name: 'Verfluchter',
    gender: 'm',
    weak: 'Verfluchte',
    oblique: 'Verfluchten',
    description:
      'Beginnt beim Dorf. Greift ihn das Rudel an, überlebt er, wird zum Wolf und jagt ab der nächsten Nacht mit.',
  },
  cutthroat: {
    name: 'Meuchler',
    gender: 'm',
    description: 'Kann einmal pro Partie am Tag eine Person neben sich durch Blickkontakt töten.',
  },
  'den-mother': {
    name: 'Rudelmutter',
    gender: 'f',
    description:
      'Hält zu den Wölfen, ist aber keiner. Erfährt jede Nacht, ob die Seherin einen Wolf gefunden hat, keinen gefunden hat oder tot ist.',
  },
  devotee: {
    name: 'Verehrer',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Bekommt jede Nacht einen neuen Wolf gezeigt, bis er alle kennt.',
  },
  'dire-wolf': {
    name: 'Schattenwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel und wählt in der ersten Nacht eine Begleitung. Stirbt sie, stirbt auch er, umgekehrt aber nicht.',
  },
  diseased: {
    name: 'Kranker',
    gender: 'm',
    weak: 'Kranke',
    oblique: 'Kranken',
    description: 'Töten ihn die Wölfe, stecken sie sich an und können in der nächsten Nacht nicht töten.',
  },
  doppelganger: {
    name: 'Doppelgänger',
    gender: 'm',
    description:
      'Wählt in der ersten Nacht eine Person und übernimmt nach ihrem Tod ihre Rolle und Seite. Spielt bis dahin für das Dorf.',
  },
  dreamwolf: {
    name: 'Traumwolf',
    gender: 'm',
    description:
      'Ein Wolf, der die Jagd verschläft und den das Rudel nicht kennt. Erwacht endgültig, wenn ein anderer Wolf stirbt oder das Rudel ihn angreift, was ihm nicht schadet.',
  },
  drunk: {
    name: 'Trunkenbold',
    gender: 'm',
    description:
      'Spielt zunächst als Dorfbewohner. Wird in der dritten Nacht nüchtern und erfährt seine wahre Rolle, die zu jeder Seite gehören kann.',
  },
  'elusive-seer': {
    name: 'Scheue Seherin',
    gender: 'f',
    description: 'Erfährt in der ersten Nacht, wer die einfachen Dorfbewohner sind.',
  },
  empath: {
    name: 'Empathin',
    gender: 'f',
    description: 'Spürt jede Nacht, ob ein Wolf neben der Seherin sitzt.',
  },
  'evil-empath': {
    name: 'Böse Empathin',
    gender: 'f',
    description:
      'Hält zu den Wölfen, ist aber keiner. Spürt jede Nacht, ob ein Wolf neben der Seherin sitzt.',
  },
  'exploding-wolf': {
    name: 'Sprengwolf',
    gender: 'm',
    description: 'Jagt mit dem Rudel. Stirbt er, sterben auch seine beiden Nachbarn.',
  },
  exposer: {
    name: 'Enthüller',
    gender: 'm',
    description: 'Wählt einmal pro Partie nachts eine Person, deren Rolle am Morgen allen verkündet wird.',
  },
  'eye-of-the-seer': {
    name: 'Auge der Seherin',
    gender: 'n',
    description: 'Von ihm hängt der Blick der Seherin ab. Nach seinem Tod wirken auf sie alle unschuldig.',
  },
  'fang-face': {
    name: 'Reißzahn',
    gender: 'm',
    description:
      'Ein Wolf, der in der ersten Nacht das Rudel kennenlernt und danach schläft. Jagt erst als letzter lebender Wolf.',
  },
  'father-time': {
    name: 'Gevatter Zeit',
    gender: 'proper',
    description:
      'Will, dass das Dorf trödelt. Gewinnt, wenn die Tagesuhr dreimal abgelaufen ist, und die Partie geht weiter.',
  },
  flipper: {
    name: 'Wendehals',
    gender: 'm',
    description:
      'Wählt in der ersten Nacht das Dorf oder die Wölfe. Muss sterben, um mit dieser Seite zu gewinnen: Lebt er am Ende noch, verliert er immer.',
  },
  'frankensteins-monster': {
    name: 'Frankensteins Monster',
    gender: 'proper',
    description: 'Sammelt die Fähigkeit jeder Sonderrolle, die stirbt, und bleibt dabei immer beim Dorf.',
  },
  'fruit-brute': {
    name: 'Veggie-Wolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel, mag aber kein Fleisch. Als letzter lebender Wolf kann er niemanden töten.',
  },
  furry: {
    name: 'Kuschelwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Läuft die Tagesuhr vor der ersten Abstimmung ab, muss er für Freispruch stimmen.',
  },
  gemini: {
    name: 'Zwilling',
    gender: 'several',
    plural: 'Zwillinge',
    description:
      'Einer von zwei Zwillingen, die sich in der ersten Nacht kennenlernen und wissen, dass sie einander trauen können.',
  },
  ghost: {
    name: 'Geist',
    gender: 'm',
    description:
      'Stirbt in der ersten Nacht und spukt dann durchs Dorf: jeden Tag ein Buchstabe als Hinweis. Keine Namen, keine Initialen.',
  },
  gladys: {
    name: 'Gladys',
    gender: 'proper',
    description:
      'Stirbt jemand neben ihr, erfährt sie in der Nacht darauf, ob eine der beiden Personen, die nun neben ihr sitzen, wach war.',
  },
  'grave-robber': {
    name: 'Grabräuber',
    gender: 'm',
    description:
      'Überlistet einmal den Tod. Wählt eine andere Person, die für ihn stirbt, und lebt mit ihrer Rolle und Seite weiter.',
  },
  hoodlum: {
    name: 'Ganove',
    gender: 'm',
    oblique: 'Ganoven',
    description:
      'Markiert in der ersten Nacht so viele Personen, wie es Wölfe gibt. Gewinnt, wenn er sie alle überlebt, und die Partie geht weiter.',
  },
  hunter: {
    name: 'Jäger',
    gender: 'm',
    description:
      'Wird er getötet, ob am Tag oder nachts, darf er einen letzten Schuss abgeben und eine beliebige Person mitnehmen.',
  },
  'hunter-wolf': {
    name: 'Jägerwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Wird er getötet, darf er einen letzten Schuss abgeben und eine beliebige Person mitnehmen.',
  },
  // Not “Jägerin”: a woman who holds the Jäger would wake at that call.
  huntress: {
    name: 'Wildschützin',
    gender: 'f',
    description: 'Darf einmal pro Partie nachts eine beliebige Person töten.',
  },
  illuminati: {
    name: 'Illuminat',
    gender: 'm',
    oblique: 'Illuminaten',
    description:
      'Erfährt in der ersten Nacht alle Rollen. Gewinnt, wenn er unter den letzten drei Lebenden ist.',
  },
  'illusion-artist': {
    name: 'Gaukler',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Verschleiert jede Nacht eine Person: Prüft die Seherin sie in dieser Nacht, ist die Antwort gelogen.',
  },
  illusionist: {
    name: 'Illusionist',
    gender: 'm',
    oblique: 'Illusionisten',
    description:
      'Hält zu den Wölfen, ist aber keiner. Hat ihn die Seherin geprüft, ist jede spätere Antwort an sie gelogen.',
  },
  infected: {
    name: 'Infizierter',
    gender: 'm',
    weak: 'Infizierte',
    oblique: 'Infizierten',
    description:
      'Spielt für das Dorf, das nicht gewinnen kann, solange er lebt. Töten ihn die Wölfe, stecken sie sich an und können in der nächsten Nacht nicht töten.',
  },
  influencer: {
    name: 'Influencer',
    gender: 'm',
    description:
      'Gibt jedem Urteil eine Zusatzstimme: zu Lebzeiten für die Verurteilung, nach dem Tod für den Freispruch.',
  },
  innocent: {
    name: 'Unschuldslamm',
    gender: 'n',
    description:
      'Am Tag nach seinem Tod muss das Dorf so lange verurteilen, bis es jemanden von der Seite der Wölfe erwischt.',
  },
  insomniac: {
    name: 'Schlafloser',
    gender: 'm',
    weak: 'Schlaflose',
    oblique: 'Schlaflosen',
    description:
      'Liegt wach und lauscht. Erfährt jede Nacht, ob mindestens eine Person neben ihm wach war, aber nicht, welche.',
  },
  investigator: {
    name: 'Ermittler',
    gender: 'm',
    description:
      'Wählt in der ersten Nacht drei Personen, die nebeneinandersitzen. Ist ein Wolf darunter, hält er zum Dorf, sonst zu den Wölfen.',
  },
  'kamikaze-wolf': {
    name: 'Kamikazewolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Prüft ihn die Seherin, sterben beide, außer er ist der letzte lebende Wolf.',
  },
  leprechaun: {
    name: 'Kobold',
    gender: 'm',
    description:
      'Sieht jede Nacht das Opfer des Rudels und darf den Angriff auf eine Person direkt daneben lenken.',
  },
  'lone-wolf': {
    name: 'Einsamer Wolf',
    gender: 'm',
    weak: 'Einsame Wolf',
    oblique: 'Einsamen Wolf',
    description:
      'Jagt mit dem Rudel, gewinnt aber nicht mit ihm. Gewinnt allein, wenn er die anderen Wölfe überlebt und dann das Dorf überwältigt.',
  },
  lycan: {
    name: 'Lykanthrop',
    gender: 'm',
    oblique: 'Lykanthropen',
    description:
      'Dem Dorf treu, aber mit Wolfsblut in der Familie. Wirkt auf die Seherin wie ein Wolf, ist aber keiner.',
  },
  'mad-bomber': {
    name: 'Sprengmeister',
    gender: 'm',
    description: 'Geht mit einem Knall. Stirbt er, sterben auch seine beiden Nachbarn.',
  },
  'mad-destroyer': {
    name: 'Berserker',
    gender: 'm',
    description:
      'Wird er getötet, wählt er links oder rechts und reißt dort die nächsten Personen mit: eine weniger, als noch Wölfe leben.',
  },
  magician: {
    name: 'Magier',
    gender: 'm',
    description:
      'Kennt fünf Tricks: prüfen, schützen, retten, töten und verstummen lassen. Darf einen pro Nacht zeigen, jeden nur einmal.',
  },
  magistrate: {
    name: 'Richter',
    gender: 'm',
    description:
      'Darf einmal pro Partie ein Urteil umkehren, bevor eine Karte gezeigt wird, auch im eigenen Prozess.',
  },
  'mama-wolf': {
    name: 'Mama Wolf',
    gender: 'proper',
    description:
      'Jagt mit dem Rudel. Wählt in der ersten Nacht eine Person, die auf die Seherin fortan wie ein Wolf wirkt.',
  },
  martyr: {
    name: 'Märtyrer',
    gender: 'm',
    description:
      'Verurteilt das Dorf eine Person, darf er vortreten, bevor die Karte gezeigt wird, und an ihrer Stelle sterben.',
  },
  mason: {
    name: 'Freimaurer',
    gender: 'several',
    plural: 'Freimaurer',
    description:
      'Die Freimaurer lernen sich in der ersten Nacht kennen. Ihr Bund ist geheim: Wer ihn auch nur andeutet, stirbt in der Nacht darauf.',
  },
  'master-tanner': {
    name: 'Gerbermeister',
    gender: 'm',
    description:
      'Will raus, aber nicht zu früh. Gewinnt durch seinen Tod, wenn er vorher einen Tag mehr durchhält, als Wölfe ausgeteilt wurden. Die Partie geht weiter.',
  },
  matchmaker: {
    name: 'Kupplerin',
    gender: 'f',
    description:
      'Verbindet jede Nacht so viele Personen, wie Wölfe ausgeteilt wurden. Stirbt eine vor dem Ende der nächsten Nacht, sterben alle. Gewinnt, wenn sie unter den letzten zwei ist.',
  },
  mayor: {
    name: 'Bürgermeister',
    gender: 'm',
    description: 'Seine Stimme zählt heimlich doppelt.',
  },
  mentalist: {
    name: 'Mentalist',
    gender: 'm',
    oblique: 'Mentalisten',
    description: 'Wählt jede Nacht zwei Personen und erfährt, ob sie im selben Team sind.',
  },
  minion: {
    name: 'Günstling',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Erfährt in der ersten Nacht, wer sie sind, und jagt nie mit.',
  },
  mortician: {
    name: 'Bestatter',
    gender: 'm',
    description:
      'Darf jede Nacht eine Person töten. Hat er einen Wolf getötet, setzt er sich für immer zur Ruhe.',
  },
  'mountain-wolf': {
    name: 'Bergwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Wählt in der ersten Nacht so viele Personen, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber eine, und erfährt, ob die Seherin darunter ist.',
  },
  mummer: {
    name: 'Puppenspieler',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Wählt jede Nacht eine Person, die am nächsten Tag so stimmen muss wie er.',
  },
  'mystery-wolf': {
    name: 'Rätselwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Wählt in der zweiten und der dritten Nacht je eine Person, die auf die Seherin fortan wie ein Wolf wirkt.',
  },
  'mystic-seer': {
    name: 'Mystische Seherin',
    gender: 'f',
    description: 'Erfährt jede Nacht die genaue Rolle einer Person.',
  },
  'mystic-wolf': {
    name: 'Mystischer Wolf',
    gender: 'm',
    weak: 'Mystische Wolf',
    oblique: 'Mystischen Wolf',
    description:
      'Jagt mit dem Rudel, erwacht dann jede Nacht allein und erfährt die genaue Rolle einer Person.',
  },
  necromancer: {
    name: 'Nekromant',
    gender: 'm',
    oblique: 'Nekromanten',
    description:
      'Verknüpft jede Nacht das Schicksal zweier Personen. Stirbt die eine vor dem Morgen, stirbt auch die andere.',
  },
  nosferatu: {
    name: 'Nosferatu',
    gender: 'proper',
    description:
      'Beißt jede Nacht so viele Personen, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber eine. Sie sterben am nächsten Tag, wenn irgendwer zweimal angeklagt wird. Gewinnt, wenn er unter den letzten zwei ist.',
  },
  nostradamus: {
    name: 'Nostradamus',
    gender: 'proper',
    description:
      'Sagt in der ersten Nacht das Siegerteam voraus. Behält er recht, gewinnt er, tot oder lebendig.',
  },
  'old-man': {
    name: 'Alter Mann',
    gender: 'm',
    weak: 'Alte Mann',
    oblique: 'Alten Mann',
    description: 'Seine Tage sind gezählt. Stirbt im Schlaf, sobald es mehr Nächte als lebende Wölfe sind.',
  },
  'old-woman': {
    name: 'Alte Frau',
    gender: 'f',
    description:
      'Schickt jede Nacht eine andere Person für einen Tag aus dem Dorf. Diese darf weder reden noch abstimmen, und niemand kann sie an dem Tag töten.',
  },
  'one-eyed-seer': {
    name: 'Einäugige Seherin',
    gender: 'f',
    description:
      'Erfährt jede Nacht, ob eine Person ein Wolf ist. Hat sie einen gefunden, kann sie bis zu dessen Tod niemanden mehr prüfen.',
  },
  oracle: {
    name: 'Orakel',
    gender: 'n',
    description: 'Erfährt einmal pro Partie nachts die genaue Rolle einer Person.',
  },
  'oracle-wolf': {
    name: 'Orakelwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Erwacht in der Nacht nach dem Tod eines Wolfs allein und erfährt die genaue Rolle einer Person.',
  },
  outcast: {
    name: 'Geächteter',
    gender: 'm',
    weak: 'Geächtete',
    oblique: 'Geächteten',
    description: 'Stirbt er, versagen in der nächsten Nacht alle Fähigkeiten des Dorfes.',
  },
  'outsider-wolf': {
    name: 'Fremder Wolf',
    gender: 'm',
    weak: 'Fremde Wolf',
    oblique: 'Fremden Wolf',
    description:
      'Ein Wolf, der das Rudel nie kennenlernt. Erwacht jede Nacht allein und reißt ein zusätzliches Opfer, womöglich sogar einen anderen Wolf.',
  },
  pacifist: {
    name: 'Pazifist',
    gender: 'm',
    oblique: 'Pazifisten',
    description: 'Will kein Blut an den Händen und muss immer für Freispruch stimmen.',
  },
  'paranormal-investigator': {
    name: 'Spukforscher',
    gender: 'm',
    description:
      'Wählt einmal pro Partie nachts eine Person und erfährt, ob unter ihr und ihren Nachbarn ein Wolf ist, aber nicht, wer.',
  },
  'pet-wolf': {
    name: 'Schoßwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel und wählt in der ersten Nacht seinen Menschen. Stirbt der Schoßwolf, stirbt auch sein Mensch, umgekehrt aber nicht.',
  },
  'prairie-wolf': {
    name: 'Präriewolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Wählt in der ersten Nacht eine Person und erfährt, ob sie die Seherin ist.',
  },
  priest: {
    name: 'Priester',
    gender: 'm',
    description:
      'Segnet einmal pro Partie nachts eine andere Person. Der Segen wehrt den nächsten Anschlag auf ihr Leben ab, auch nach dem Tod des Priesters.',
  },
  prince: {
    name: 'Prinz',
    gender: 'm',
    oblique: 'Prinzen',
    description:
      'Verurteilt ihn das Dorf zum ersten Mal, zeigt er seine Karte und lebt weiter. Nachts hilft ihm sein Titel nicht.',
  },
  'professor-impatience': {
    name: 'Professor Ungeduld',
    gender: 'proper',
    description:
      'Nach seinem Tod geht alles für immer schneller: zwei Verurteilungen pro Tag und jede Nacht zwei Opfer für das Rudel.',
  },
  'reactive-seer': {
    name: 'Trauernde Seherin',
    gender: 'f',
    description:
      'Stirbt am Tag jemand von der Seite des Dorfes, darf sie in der Nacht darauf erfahren, ob eine Person ein Wolf ist.',
  },
  reanimator: {
    name: 'Wiederbeleber',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Darf einmal pro Partie eine gerade gestorbene Person zurückholen. Dafür stirbt er selbst und wechselt auf die Seite des Dorfes.',
  },
  'red-wolf': {
    name: 'Roter Wolf',
    gender: 'several',
    oblique: 'Roten Wolf',
    plural: 'Rote Wölfe',
    all: 'die Roten Wölfe',
    description:
      'Gehört zu einem feindlichen Rudel, das jede Nacht ein eigenes Opfer reißt. Die Roten Wölfe gewinnen, wenn die anderen Wölfe tot und sie so viele wie alle Übrigen sind.',
  },
  revealer: {
    name: 'Entlarver',
    gender: 'm',
    description:
      'Darf jede Nacht eine Person herausfordern. Ist sie ein Wolf, stirbt sie. Sonst stirbt er selbst.',
  },
  reviler: {
    name: 'Lästerer',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Darf jede Nacht eine Person verfluchen. Hat sie eine Sonderrolle des Dorfes, stirbt sie. Sonst stirbt er selbst.',
  },
  robber: {
    name: 'Räuber',
    gender: 'm',
    description:
      'Stiehlt in der ersten Nacht Rolle und Seite einer anderen Person. Sie spielt ohne Fähigkeit für das Dorf weiter.',
  },
  sasquatch: {
    name: 'Bigfoot',
    gender: 'proper',
    description:
      'Beginnt beim Dorf. Endet zum ersten Mal ein Tag, ohne dass jemand ausscheidet, wird er zum Wolf und jagt mit dem Rudel.',
  },
  savant: {
    name: 'Gelehrter',
    gender: 'm',
    weak: 'Gelehrte',
    oblique: 'Gelehrten',
    description:
      'Erfährt in der ersten Nacht alle Rollen. Darf jede Nacht einfache Dorfbewohner töten: zwei weniger, als Wölfe ausgeteilt wurden. Gewinnt, wenn er das Ende erlebt oder unter die letzten drei kommt.',
  },
  seer: {
    name: 'Seherin',
    gender: 'f',
    description: 'Wählt jede Nacht eine Person und erfährt, ob diese ein Wolf ist.',
  },
  sheepdog: {
    name: 'Hütehund',
    gender: 'm',
    description:
      'Hält die Herde auf Trab. Läuft die Tagesuhr vor der ersten Abstimmung ab, muss er für die Verurteilung stimmen.',
  },
  soothsayer: {
    name: 'Wahrsagerin',
    gender: 'f',
    description: 'Wählt in der ersten Nacht zwei Personen und erfährt, ob sie im selben Team sind.',
  },
  'sorcerer-wolf': {
    name: 'Zauberwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Bis der erste Wolf stirbt, erwacht er jede Nacht auch allein und erfährt, ob eine Person die Seherin ist.',
  },
  sorceress: {
    name: 'Zauberin',
    gender: 'f',
    description:
      'Hält zu den Wölfen, ist aber keiner und kennt sie nicht. Erfährt jede Nacht, ob eine Person die Seherin ist.',
  },
  spawn: {
    name: 'Wolfsbrut',
    gender: 'f',
    description:
      'Hält zu den Wölfen, ist aber noch keiner. Stirbt der letzte Wolf, wird sie zum Wolf und setzt die Jagd fort.',
  },
  spellcaster: {
    name: 'Bannsprecher',
    gender: 'm',
    description:
      'Lässt jede Nacht eine Person verstummen: Sie darf am nächsten Tag nicht reden, anklagen oder abstimmen. Darf niemanden zweimal pro Partie wählen.',
  },
  spoiler: {
    name: 'Spielverderber',
    gender: 'm',
    description: 'Muss nur überleben. Lebt er am Ende noch, stiehlt er allen anderen den Sieg.',
  },
  spy: {
    name: 'Spion',
    gender: 'm',
    description: 'Hält zu den Wölfen, ist aber keiner. Erfährt jede Nacht, wen die Seherin geprüft hat.',
  },
  'starving-wolf': {
    name: 'Hungriger Wolf',
    gender: 'm',
    weak: 'Hungrige Wolf',
    oblique: 'Hungrigen Wolf',
    description:
      'Jagt mit dem Rudel. Darf nach einem Tag ohne Verurteilung auch eine Person neben dem Opfer des Rudels töten.',
  },
  tanner: {
    name: 'Gerber',
    gender: 'm',
    description: 'Will raus aus dem Spiel und gewinnt nur, wenn er getötet wird, ob am Tag oder nachts.',
  },
  'teenage-werewolf': {
    name: 'Teenie-Werwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Muss jeden Tag laut „Wolf“ oder „Werwolf“ sagen, sonst stirbt er am Abend.',
  },
  'the-blob': {
    name: 'Der Blob',
    gender: 'm',
    description:
      'Wabert um den Kreis und verschluckt jede Nacht so viele Personen, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber eine. Sie spielen weiter. Gewinnt allein, sobald alle anderen Lebenden verschluckt sind.',
  },
  'the-cloak': {
    name: 'Der Tarnmantel',
    gender: 'm',
    description:
      'Hält zu den Wölfen, ist aber keiner. Solange er lebt, wirkt ein Wolf oder Lykanthrop direkt neben ihm auf die Seherin unschuldig.',
  },
  'the-count': {
    name: 'Der Graf',
    gender: 'm',
    oblique: 'Grafen',
    description:
      'Erfährt in der ersten Nacht, wie viele Wölfe in der Kreishälfte links von ihm sitzen und wie viele rechts.',
  },
  'the-mummy': {
    name: 'Die Mumie',
    gender: 'f',
    description:
      'Hypnotisiert jede Nacht eine neue Person, die am nächsten Tag so stimmen muss wie die Mumie.',
  },
  'the-thing': {
    name: 'Das Ding',
    gender: 'n',
    description:
      'Darf jede Nacht eine Person neben sich antippen. Sie weiß dann, dass das Ding neben ihr sitzt.',
  },
  'time-bandit': {
    name: 'Zeitdieb',
    gender: 'm',
    description:
      'Stirbt er am Tag, dauert jeder weitere Tag eine Minute. Stirbt er nachts, haben die Wölfe fortan nur fünf Sekunden für ihre Wahl. Im Tod wechselt er zu der Seite, die es nicht war.',
  },
  'tough-girl': {
    name: 'Zähe Magd',
    gender: 'f',
    description:
      'Greifen die Wölfe sie an, hält sie bis zur nächsten Nacht durch. Ist sie am Morgen mit einem Wolf allein, gewinnt das Dorf.',
  },
  'tough-guy': {
    name: 'Zäher Bursche',
    gender: 'm',
    weak: 'Zähe Bursche',
    oblique: 'Zähen Burschen',
    description: 'Greifen ihn die Wölfe an, hält er noch einen Tag durch und stirbt in der nächsten Nacht.',
  },
  troublemaker: {
    name: 'Unruhestifter',
    gender: 'm',
    description:
      'Wiegelt einmal pro Partie nachts das Dorf auf, sodass es am nächsten Tag zwei Personen verurteilen darf.',
  },
  vampire: {
    name: 'Vampir',
    gender: 'several',
    plural: 'Vampire',
    description:
      'Die Vampire sind ein eigenes Team, und Wölfe können sie nicht töten. Jede Nacht beißen sie eine Person. Diese stirbt am nächsten Tag, wenn irgendwer zweimal angeklagt wird.',
  },
  vanillacabra: {
    name: 'Vanillacabra',
    gender: 'm',
    description:
      'Lauert jede Nacht so vielen Personen auf, wie Wölfe ausgeteilt wurden, minus eins, mindestens aber einer. Einfache Dorfbewohner und Werwölfe sterben daran. Gewinnt, wenn er sie alle überlebt.',
  },
  'village-idiot': {
    name: 'Dorftrottel',
    gender: 'm',
    description: 'Liebt Prozesse und muss immer für die Verurteilung stimmen.',
  },
  villager: {
    name: 'Dorfbewohner',
    gender: 'several',
    plural: 'Dorfbewohner',
    description: 'Hat keine Fähigkeit, nur Wort und Stimme. Gewinnt, wenn das Dorf alle Wölfe findet.',
  },
  'virginia-woolf': {
    name: 'Virginia Woolf',
    gender: 'proper',
    description:
      'Wählt in der ersten Nacht eine Person. Stirbt Virginia früh, stirbt diese mit. Das Band hält einen Tag pro ausgeteiltem Wolf.',
  },
  warlock: {
    name: 'Hexenmeister',
    gender: 'm',
    description:
      'Sieht, wer in der Nacht sterben soll. Kann einmal pro Partie ein Opfer verschonen und eine andere Person dafür sterben lassen.',
  },
  werewolf: {
    name: 'Werwolf',
    gender: 'several',
    plural: 'Werwölfe',
    description:
      'Erwacht jede Nacht mit dem Rudel, um ein Opfer zu wählen. Die Wölfe gewinnen, sobald sie so viele sind wie alle anderen.',
  },
  'wise-old-man': {
    name: 'Weiser Greis',
    gender: 'm',
    weak: 'Weise Greis',
    oblique: 'Weisen Greis',
    description:
      'Erfährt in der ersten Nacht, wer auf der Seite des Dorfes eine Sonderrolle hat. Stirbt am Ende des zweiten Tages. Greift ihn das Rudel an, darf die Seherin einmal mehr prüfen.',
  },
  witch: {
    name: 'Hexe',
    gender: 'f',
    description:
      'Sieht, wer in der Nacht sterben soll. Ihr Trank kann ein Opfer retten oder eine andere Person vergiften, ist danach aber verbraucht.',
  },
  'wolf-cub': {
    name: 'Wolfsjunges',
    gender: 'n',
    weak: 'Wolfsjunge',
    description: 'Jagt mit dem Rudel. Stirbt es, reißt das Rudel in der nächsten Nacht zwei Opfer.',
  },
  'wolf-man': {
    name: 'Wolfsmensch',
    gender: 'm',
    oblique: 'Wolfsmenschen',
    description: 'Jagt mit dem Rudel, wirkt auf die Seherin aber unschuldig.',
  },
  wolverine: {
    name: 'Klauenwolf',
    gender: 'm',
    description:
      'Jagt mit dem Rudel. Sitzt kein Wolf näher am Opfer als er, hören alle seine Metallklauen kratzen.',
  },
  zombie: {
    name: 'Zombie',
    gender: 'm',
    description:
      'Beißt jede Nacht eine neue Person, die weiterspielt, aber nie wieder abstimmt. Gewinnt allein, wenn er lebt, bis alle anderen Lebenden gebissen sind.',
  },
};
