export const rulings = {
  'ruling.alpha-wolf':
    'Das Opfer verwandelt sich sofort, ob geschützt oder nicht. Ein Vampir verwandelt sich nicht, der Biss ist trotzdem verbraucht.',
  'ruling.apprentice-exposer': 'Auch die Wahl eines Wolfs verbraucht die Fähigkeit.',
  'ruling.apprentice-illusionist+illusionist':
    'Die Prüfung dieser Rolle wird wahr beantwortet. Die Illusion beginnt mit der nächsten.',
  'ruling.illusionist': 'Eine zweite Prüfung des Illusionisten beendet die Illusion nicht.',
  'ruling.apprentice-seer':
    'Ist der Lehrling nachgerückt, gilt er als Seherin für jede Rolle, die sie sucht. Ohne Seherin im Deck rückt er nicht nach.',
  'ruling.assassin+cutthroat':
    'Getötet wird am Tag. Die Abstimmung des Dorfes wird dadurch nicht verbraucht.',
  'ruling.auracabra+matchmaker+nosferatu':
    'Gewinnt unter den letzten zwei, außer die andere Person kann diese Rolle nachts noch töten; ein Biss zählt dazu. Solange diese Rolle lebt, gewinnt kein Team.',
  'ruling.big-bad-wolf':
    'Die Person neben dem Opfer kommt zu allen anderen Zusatzopfern hinzu. Auch zwei mit dieser Rolle bringen nur eine.',
  'ruling.black-cat':
    'Die Schwarze Katze wählt das Opfer. Nennt sie jemanden außerhalb des Teams, wählt sie neu. Überlebt sie, gewinnt sie nicht.',
  'ruling.black-cat+blind-mary+bloody-mary':
    'Sind weder das Dorf noch die Werwölfe am Tod schuld, gibt es kein neues Team und kein Opfer.',
  'ruling.blighted+outsider-wolf':
    'Dieses Opfer kommt zu dem des Rudels hinzu, und beide Angriffe können auch die jeweils anderen Wölfe treffen.',
  'ruling.blind-mary':
    'Außerhalb ihres Aufrufs hält sie die Augen geschlossen. Überlebt sie, gewinnt sie nicht.',
  'ruling.bloody-mary': 'Überlebt sie, gewinnt sie, wenn das Dorf gewinnt.',
  'ruling.bogeyman':
    'Trag „Keine Wahl“ ein, wenn das Rudel zu langsam ist. Die Wahl des Butzemanns gilt dann als Angriff des Rudels. Er hat gewonnen, tot oder lebendig, sobald keine andere lebende Person eine Rolle hat, die nach Nacht 1 aufgerufen wird. Die Partie geht weiter.',
  'ruling.copycat': 'Ein Tod nach der Verkündung des Morgens zählt als Tod am Tag.',
  'ruling.count-dracula':
    'Der Sieg wird am Morgen geprüft. Es zählen Bräute, die vor dem vergangenen Tag gewählt wurden.',
  'ruling.count-lycanthrope+the-count':
    'Der Kreis wird gegenüber dem Grafen geteilt. Wer genau gegenübersitzt, zählt zur linken Hälfte.',
  'ruling.cult-leader+the-blob':
    'Wer die Rolle erbt, führt dieselbe Liste fort. Die Rolle gewinnt auch tot, wenn alle Lebenden darauf stehen.',
  'ruling.cupid':
    'Die Teams der Verliebten werden am Ende der Partie verglichen, nicht beim Verlieben. Wer die eigene Liebe überlebt, kehrt ins eigene Team zurück.',
  'ruling.cursed+blighted':
    'Die Verwandlung kommt am Morgen, egal wie viele Angriffe des Rudels treffen. Eine Prüfung in der Nacht des Bisses findet also keinen Wolf.',
  'ruling.cursed+blighted+diseased+infected+tough-guy+tough-girl':
    'Ein Angriff, den Schutz, Rettung oder Schild abwehren, hat auf diese Rolle keine Wirkung.',
  'ruling.den-mother': 'Sie erfährt, was der Seherin gezeigt wurde, ob wahr oder nicht.',
  'ruling.devotee': 'Der Wolf wird unter den Lebenden ausgelost.',
  'ruling.diseased+infected':
    'Nur die Wölfe, die getötet haben, werden krank. Sie verlieren auch jedes Zusatzopfer.',
  'ruling.drunk':
    'Die wahre Karte ist ein Werwolf oder eine Dorfkarte, die in Nacht 3 noch nützt. Sie wird bei den Rollen im Spiel genannt und ab Nacht 1 aufgerufen. Bis Nacht 3 zählt sie nur bei Wolfsprüfungen.',
  'ruling.empath+evil-empath':
    'Die Antwort richtet sich nach den echten Wölfen. Ist die Seherin tot, lautet sie nein.',
  'ruling.father-time':
    'Nur die Uhr der Debatte zählt, einmal pro Tag. Der Sieg gilt tot oder lebendig, und die Partie geht weiter.',
  'ruling.flipper':
    'Ein toter Wendehals teilt das Ergebnis der gewählten Seite. Lebt er am Ende, verliert er.',
  'ruling.frankensteins-monster':
    'Erworbene Fähigkeiten sammeln sich an und werden beim Aufruf der toten Rolle genutzt. Teams, Siegbedingungen, Tarnungen, Pflichten und jeder Anteil an der Jagd der Wölfe gehen nicht über. Die Begnadigung des Prinzen geht ohne den Titel über. Beim Deckbau zählt die Karte +2.',
  'ruling.furry+sheepdog':
    'Die Pflicht gilt für jede Abstimmung eines Tages, dessen Uhr vor dem ersten Urteil ablief.',
  'ruling.gladys+oracle-wolf+reactive-seer': 'Jeder Tod bringt die Fähigkeit für eine Nacht: die nächste.',
  'ruling.grave-robber':
    'Das Ersatzopfer stirbt trotz jedes Schutzes und wird mit der eigenen Rolle verkündet. Nachts wird der Grabräuber durch Antippen geweckt.',
  'ruling.hoodlum':
    'Der Ganove hat gewonnen, sobald die letzte markierte Person stirbt und er noch lebt. Die Partie geht weiter.',
  'ruling.illuminati+savant': 'Der Sieg gilt, sobald höchstens drei leben, und die Partie geht weiter.',
  'ruling.infected':
    'Würde das Dorf gewinnen, solange er lebt, gewinnen stattdessen die Angreifer aus dem Deck: Werwölfe und Vampire oder, wenn beide fehlen, die Wölfe, die allein spielen.',
  'ruling.influencer': 'Bei der Abstimmung per Fingerzeig gibt es keine Zusatzstimme.',
  'ruling.investigator': 'Darf selbst unter den dreien sein und erfährt, welches Team herauskam.',
  'ruling.kamikaze-wolf': 'In einer ersten Nacht ohne Angriffe tötet die Prüfung niemanden.',
  'ruling.leprechaun': 'Bekommt zuerst die Opfer gezeigt und lenkt einen Angriff pro Nacht um.',
  'ruling.magician':
    'Die Tricks sind Wolfsprüfung, Schutz, Rettung, Tötung und Schweigen, jeder einmal und frei wählbar.',
  'ruling.magistrate':
    'Der Einspruch kehrt ein Urteil in beide Richtungen um, bevor eine Karte gezeigt wird. Nach einer aufgehobenen Verurteilung darf das Dorf erneut abstimmen. Ein stummer Richter darf per Geste eingreifen.',
  'ruling.mama-wolf+mystery-wolf':
    'Wer verleumdet wird, behält Rolle und Team, erfährt nichts davon und bleibt es die ganze Partie.',
  'ruling.mason':
    'Wer die Freimaurer erwähnt, stirbt in der Nacht darauf und teilt trotzdem das Ergebnis des eigenen Teams.',
  'ruling.master-tanner': 'Der Sieg bleibt, was auch folgt, und die Partie geht weiter.',
  'ruling.matchmaker': 'Eine Gruppe hat Platz für mindestens zwei.',
  'ruling.mentalist+soothsayer': 'Solorollen sind nur mit derselben Rolle in einem Team.',
  'ruling.minion': 'Die Wölfe bekommen den Günstling bei ihrem ersten Aufruf gezeigt.',
  'ruling.minion+devotee': 'Bekommt die Roten Wölfe nicht gezeigt, denn sie sind Rivalen des Rudels.',
  'ruling.mummer+the-mummy':
    'Der Bann gilt für den nächsten Tag, und sein Ziel erfährt, wem es folgen muss. Liegen zwei auf einer Person oder bannen zwei einander, gilt der spätere. Ein Bann geht jeder Abstimmungspflicht vor.',
  'ruling.old-man': 'Er stirbt in der ersten Nacht, deren Nummer größer ist als die Zahl der lebenden Wölfe.',
  'ruling.old-woman':
    'Schuss, Biss oder Explosion am Tag tun der abwesenden Person nichts. Ein verknüpfter Tod trifft sie trotzdem.',
  'ruling.outcast':
    'Dorfrollen werden wie immer aufgerufen, bekommen keine Antwort und verbrauchen nichts. Wenn die Tode des Morgens etwas auslösen, ist der Fluch schon vorbei. Seitenwechsel verhindert er nicht.',
  'ruling.reanimator': 'Wird gefragt, bevor ein Tod endgültig ist, am Morgen wie am Tag.',
  'ruling.red-wolf':
    'Rote Wölfe erscheinen als Wölfe und müssen tot sein, damit das Dorf gewinnt. Sie gewinnen gemeinsam, sobald sie so viele sind wie der Rest und kein anderer Wolf lebt. Ein lebender Vampir hält ihren Sieg auf, wie den des Rudels.',
  'ruling.robber':
    'Der Räuber wird zuerst aufgerufen. Das Opfer bekommt die Räuberkarte, erfährt es sofort und spielt ohne Fähigkeit für das Dorf.',
  'ruling.sasquatch': 'Jeder Tod während der Debatte lässt Bigfoot an diesem Tag Mensch bleiben.',
  'ruling.seer': 'Die Seherin kann sich nicht selbst prüfen.',
  'ruling.spawn+doppelganger':
    'Karten werden zuerst vererbt. Die Wolfsbrut verwandelt sich also nicht, wenn jemand den letzten Wolf beerbt. Wer die Wolfsbrut beerbt, verwandelt sich sofort, wenn kein Wolf mehr da ist.',
  'ruling.starving-wolf+martyr':
    'Stirbt der Märtyrer für die verurteilte Person, gilt er als verurteilt. Der Hungrige Wolf bekommt dann kein zweites Opfer.',
  'ruling.teenage-werewolf':
    'Die Spielleitung wird am Abend gefragt. Entschuldigt ist, wer stumm oder fort ist oder die Rolle geerbt hat, ohne es schon zu wissen.',
  'ruling.the-blob': 'Das Verschlucken beginnt in Nacht 1 und endet mit dem Tod des Blobs.',
  'ruling.the-cloak': 'Tarnt seine Nachbarn nur, solange er lebt.',
  'ruling.time-bandit':
    'Wechselt im Tod zu dem Team, das nicht schuld ist. Ein zu langsames Rudel tötet niemanden.',
  'ruling.tough-girl':
    'Ihr letztes Gefecht wird nur am Morgen gewertet. Bleibt sie nach einer Abstimmung mit einem Wolf allein, gewinnen die Wölfe.',
  'ruling.vampire+nosferatu':
    'Ein Biss, den nichts auslöst, verfällt am Abend. Schutz hält ihn nicht auf, ein Schild schon.',
  'ruling.vanillacabra':
    'Einfache Werwölfe sterben ebenso wie einfache Dorfbewohner. Der Sieg gilt, wenn von beiden niemand übrig ist, und die Partie geht weiter.',
  'ruling.virginia-woolf': 'Das Band löst sich am Ende seines letzten Tages.',
  'ruling.warlock': 'Die andere Person stirbt nur, wenn nichts sonst die erste gerettet hat.',
  'ruling.wise-old-man':
    'Er sieht die Personen, nicht ihre Rollen. Ein Angriff des Rudels tötet ihn trotzdem, und die Seherin prüft noch in derselben Nacht einmal mehr.',
  'ruling.witch+warlock':
    'Bekommt alle gezeigt, die in dieser Nacht bisher angegriffen wurden, ob geschützt oder nicht. Eine Rettung wehrt alle Angriffe dieser Nacht auf die Person ab.',
  'ruling.wolverine':
    'Der Abstand zählt in Plätzen von Lebenden, auf dem kürzeren Weg. Bei Gleichstand gibt es das Geräusch. Es zählt nur die Wahl des Rudels, egal wo der Angriff landet.',
};
