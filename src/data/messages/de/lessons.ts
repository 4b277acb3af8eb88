export const lessons = {
  'lesson.role.alpha-wolf':
    '{role_The} jagt mit dem Rudel. Einmal im Spiel kann er das Opfer zum Wolf machen, wenn am Tag davor ein Wolf ausgeschieden ist.',
  'lesson.role.apprentice-exposer':
    'Einmal im Spiel lässt {role_the} mich eine Rolle verraten. Trifft es einen Wolf, sage ich nichts.',
  'lesson.role.apprentice-illusionist':
    '{role_The} hilft den Wölfen. Prüft ihn die Seherin, ist meine nächste Antwort an sie gelogen.',
  'lesson.role.apprentice-seer': '{role_The} wartet ab und übernimmt, wenn die Seherin ausscheidet.',
  'lesson.role.assassin':
    'Einmal am Tag kann {role_the} jemanden neben sich aus dem Spiel nehmen: erst Blickkontakt, dann ein Nicken zu mir.',
  'lesson.role.assassin-wolf':
    '{role_The} jagt mit dem Rudel. Scheidet er aus, darf er eine Person neben sich mitnehmen.',
  'lesson.role.aura-seer':
    '{role_The} erfährt jede Nacht, ob eine Person eine Sonderrolle hat, also weder einfacher Dorfbewohner noch einfacher Werwolf ist.',
  'lesson.role.auracabra':
    '{role_The} jagt jede Nacht allein, erwischt nur Sonderrollen und gewinnt, wenn er unter den letzten zwei ist.',
  'lesson.role.beholder': '{role_The} erfährt in der ersten Nacht, wer die Seherin ist.',
  'lesson.role.big-bad-wolf':
    'Solange {role_the} im Spiel ist, darf sich das Rudel auch eine Person neben dem Opfer holen.',
  'lesson.role.black-cat':
    '{role_The} bringt Unglück. Die Seite, die sie aus dem Spiel nimmt, verliert selbst jemanden, und die Katze läuft zur anderen über.',
  'lesson.role.blighted':
    '{role_The} beginnt beim Dorf. Greift ihn das Rudel an, wird er zu einem Wolf, der allein jagt.',
  'lesson.role.blind-mary':
    '{role_The} hat keine Seite, bis sie ausscheidet. Dann stellt sie sich gegen die Schuldigen und holt sich jede Nacht eine beliebige Person.',
  'lesson.role.bloody-mary':
    '{role_The} spielt für das Dorf, solange sie dabei ist. Danach holt sie sich jede Nacht jemanden von der schuldigen Seite.',
  'lesson.role.bodyguard':
    '{role_The} beschützt jede Nacht eine Person, aber nie zweimal hintereinander dieselbe.',
  'lesson.role.bogeyman':
    'Trödeln die Wölfe, wählt {role_the} für sie. Er gewinnt, sobald außer ihm nachts niemand mehr aufwacht.',
  'lesson.role.chupacabra':
    '{role_The} jagt nachts Wölfe, und danach alle anderen. Solange er im Spiel ist, kann sonst niemand gewinnen.',
  'lesson.role.copycat':
    '{role_The} wählt in der ersten Nacht ein Vorbild. Scheidet es am Tag aus, erbt er die Rolle. Passiert es nachts, gehen beide.',
  'lesson.role.count-dracula':
    '{role_The} wählt jede Nacht eine Braut. Bleiben ihm drei einen Tag und eine Nacht lang, gewinnt er allein.',
  'lesson.role.count-lycanthrope':
    '{role_The} hilft den Wölfen. Er erfährt, wie viele in jeder Hälfte des Kreises sitzen und in welcher die Seherin sitzt.',
  'lesson.role.cult-leader':
    '{role_The} wirbt jede Nacht heimlich Mitglieder an. Sind alle Übrigen im Kult, gewinnt er allein.',
  'lesson.role.cupid':
    '{role_The} macht zwei von euch zu Verliebten, die nur gemeinsam ausscheiden. Stehen sie auf verschiedenen Seiten, gewinnen sie nur als die letzten zwei.',
  'lesson.role.cursed': '{role_The} beginnt beim Dorf. Greifen ihn die Wölfe an, wird er einer von ihnen.',
  'lesson.role.cutthroat':
    'Einmal im Spiel kann {role_the} tagsüber jemanden neben sich ausschalten: erst Blickkontakt, dann ein Nicken zu mir.',
  'lesson.role.den-mother':
    '{role_The} hilft den Wölfen und erfährt jede Nacht, ob die Seherin einen gefunden hat.',
  'lesson.role.devotee': '{role_The} hilft den Wölfen und lernt jede Nacht einen weiteren kennen.',
  'lesson.role.dire-wolf':
    '{role_The} jagt mit dem Rudel und wählt in der ersten Nacht eine Begleitung. Scheidet sie aus, geht er mit.',
  'lesson.role.diseased':
    'Holen sich die Wölfe {role_acc}, sind sie in der nächsten Nacht zu krank zum Jagen.',
  'lesson.role.doppelganger':
    '{role_The} wählt in der ersten Nacht eine Person. Scheidet sie aus, übernimmt er ihre Rolle und ihre Seite.',
  'lesson.role.dreamwolf':
    '{role_The} verschläft den Aufruf des Rudels, bis ich ihm auf die Schulter tippe, weil ein anderer Wolf raus ist.',
  'lesson.role.drunk':
    '{role_The} spielt bis zur dritten Nacht als Dorfbewohner. Dann erfährt er seine wahre Rolle, und die kann gut oder böse sein.',
  'lesson.role.elusive-seer': '{role_The} erfährt in der ersten Nacht, wer die einfachen Dorfbewohner sind.',
  'lesson.role.empath': '{role_The} spürt jede Nacht, ob ein Wolf neben der Seherin sitzt.',
  'lesson.role.evil-empath':
    '{role_The} hilft den Wölfen und spürt jede Nacht, ob einer neben der Seherin sitzt.',
  'lesson.role.exploding-wolf':
    '{role_The} jagt mit dem Rudel. Scheidet er aus, nimmt er beide Nachbarn mit.',
  'lesson.role.exposer':
    'Einmal im Spiel wählt {role_the} nachts eine Person, und am Morgen verrate ich euch ihre Rolle.',
  'lesson.role.eye-of-the-seer': 'Scheidet {role_the} aus, findet die Seherin nie wieder einen Wolf.',
  'lesson.role.fang-face':
    '{role_The} lernt in der ersten Nacht das Rudel kennen und schläft dann, bis kein anderer Wolf mehr da ist.',
  'lesson.role.father-time': '{role_The} will, dass ihr trödelt. Läuft die Tagesuhr dreimal ab, gewinnt er.',
  'lesson.role.flipper':
    '{role_The} wählt in der ersten Nacht eine Seite, gewinnt aber nur mit ihr, wenn er ausgeschieden ist.',
  'lesson.role.frankensteins-monster':
    '{role_The} spielt für das Dorf und erbt die Fähigkeit jeder Sonderrolle, die ausscheidet.',
  'lesson.role.fruit-brute': '{role_The} jagt mit dem Rudel. Als letzter Wolf tut er aber niemandem etwas.',
  'lesson.role.furry':
    '{role_The} jagt mit dem Rudel. Läuft die Zeit vor der Abstimmung ab, muss er für Freispruch stimmen.',
  'lesson.role.gemini':
    '{role_All} lernen sich in der ersten Nacht kennen und wissen dann, wem sie trauen können.',
  'lesson.role.ghost':
    '{role_The} ist schon am ersten Morgen raus, darf euch aber jeden Tag einen Buchstaben als Hinweis geben. Keine Namen, keine Initialen.',
  'lesson.role.gladys':
    'Scheidet jemand neben {role} aus, erfährt sie in der Nacht darauf, ob links oder rechts von ihr jemand wach war.',
  'lesson.role.grave-robber':
    '{role_The} kommt einmal davon: Er zeigt auf eine Person, die für ihn geht, und übernimmt ihre Rolle. Nachts tippe ich ihn dafür an.',
  'lesson.role.hoodlum':
    '{role_The} markiert in der ersten Nacht eine Person pro Wolf. Hält er länger durch als sie alle, gewinnt er.',
  'lesson.role.hunter':
    '{role_The} geht nicht kampflos. Scheidet er aus, darf er eine beliebige Person mitnehmen.',
  'lesson.role.hunter-wolf':
    '{role_The} jagt mit dem Rudel. Scheidet er aus, darf er eine beliebige Person mitnehmen.',
  'lesson.role.huntress': '{role_The} hat einen einzigen Schuss, für eine Nacht ihrer Wahl.',
  'lesson.role.illuminati':
    '{role_The} erfährt in der ersten Nacht alle Rollen und gewinnt, wenn er es unter die letzten drei schafft.',
  'lesson.role.illusion-artist':
    '{role_The} hilft den Wölfen und verschleiert jede Nacht eine Person. Über sie bekommt die Seherin die falsche Antwort.',
  'lesson.role.illusionist':
    '{role_The} hilft den Wölfen. Hat ihn die Seherin geprüft, sind alle meine späteren Antworten an sie gelogen.',
  'lesson.role.infected':
    'Solange {role_the} unter euch ist, kann das Dorf nicht gewinnen. Holen ihn aber die Wölfe, sind sie in der nächsten Nacht zu krank zum Jagen.',
  'lesson.role.influencer':
    '{role_The} bringt heimlich eine Zusatzstimme in jeden Prozess: für die Verurteilung, solange er dabei ist, danach für den Freispruch.',
  'lesson.role.innocent':
    'Verliert ihr {role_acc}, müsst ihr am Tag darauf so lange abstimmen, bis ihr jemanden von der Seite der Wölfe erwischt.',
  'lesson.role.insomniac': '{role_The} liegt wach und erfährt jede Nacht, ob jemand neben ihm auf war.',
  'lesson.role.investigator':
    '{role_The} prüft in der ersten Nacht drei Personen nebeneinander. Ist ein Wolf dabei, hält er zum Dorf, sonst zu den Wölfen.',
  'lesson.role.kamikaze-wolf':
    '{role_The} jagt mit dem Rudel. Prüft ihn die Seherin, scheiden beide aus, außer er ist der letzte Wolf.',
  'lesson.role.leprechaun':
    '{role_The} sieht jede Nacht das Opfer des Rudels und darf die Wölfe eine Tür weiter schicken.',
  'lesson.role.lone-wolf': '{role_The} jagt mit dem Rudel, gewinnt aber nur als letzter Wolf.',
  'lesson.role.lycan': '{role_The} ist dem Dorf treu, sieht für die Seherin aber leider wie ein Wolf aus.',
  'lesson.role.mad-bomber': '{role_The} geht mit einem Knall und nimmt beide Nachbarn mit.',
  'lesson.role.mad-destroyer':
    'Scheidet {role_the} aus, zeigt er nach links oder rechts. Je mehr Wölfe noch da sind, desto mehr Leute nimmt er dort mit.',
  'lesson.role.magician':
    '{role_The} kennt fünf Tricks, jeden für eine Nacht: jemanden prüfen, schützen, retten, wegzaubern oder verstummen lassen.',
  'lesson.role.magistrate':
    'Einmal im Spiel darf sich {role_the} gleich nach einer Abstimmung melden und das Urteil umkehren.',
  'lesson.role.mama-wolf':
    '{role_The} jagt mit dem Rudel und wählt eine Person, die für die Seherin immer wie ein Wolf aussieht.',
  'lesson.role.martyr':
    'Gleich nach einer Abstimmung darf sich {role_the} melden und anstelle der verurteilten Person gehen.',
  'lesson.role.mason':
    '{role_All} lernen sich in der ersten Nacht kennen. Ihr Bund ist geheim: Wer ihn auch nur andeutet, ist am nächsten Morgen raus.',
  'lesson.role.master-tanner':
    '{role_The} gewinnt, wenn er ausscheidet. Vorher muss er aber einen Tag mehr durchhalten, als es Wölfe gibt.',
  'lesson.role.matchmaker':
    '{role_The} verbindet jede Nacht ein paar von euch: Geht jemand davon, gehen alle. Sie gewinnt, wenn sie unter den letzten zwei ist.',
  'lesson.role.mayor': '{role_The} hat eine Stimme, die heimlich doppelt zählt.',
  'lesson.role.mentalist':
    '{role_The} wählt jede Nacht zwei Personen und erfährt, ob sie auf derselben Seite stehen.',
  'lesson.role.minion': '{role_The} ist kein Wolf, kennt aber die Wölfe und gewinnt mit ihnen.',
  'lesson.role.mortician':
    '{role_The} darf jede Nacht eine Person aus dem Spiel nehmen. Erwischt er einen Wolf, setzt er sich zur Ruhe.',
  'lesson.role.mountain-wolf':
    '{role_The} jagt mit dem Rudel. In der ersten Nacht wählt er eine Gruppe und erfährt, ob die Seherin dabei ist.',
  'lesson.role.mummer':
    '{role_The} hilft den Wölfen und wählt jede Nacht eine Person, die am nächsten Tag so stimmen muss wie er.',
  'lesson.role.mystery-wolf':
    '{role_The} jagt mit dem Rudel. In der zweiten und dritten Nacht lässt er je eine Person für die Seherin wie einen Wolf aussehen.',
  'lesson.role.mystic-seer': '{role_The} erfährt jede Nacht die genaue Rolle einer Person.',
  'lesson.role.mystic-wolf':
    '{role_The} jagt mit dem Rudel. Danach erwacht er allein und erfährt die genaue Rolle einer Person.',
  'lesson.role.necromancer':
    '{role_The} verbindet jede Nacht zwei Personen. Scheidet eine bis zum Morgen aus, geht die andere mit.',
  'lesson.role.nosferatu':
    '{role_The} beißt nachts zu und gewinnt, wenn er unter den letzten zwei ist. Gebissene scheiden am nächsten Tag aus, sobald irgendwer zweimal angeklagt wird.',
  'lesson.role.nostradamus':
    '{role_The} sagt in der ersten Nacht voraus, welche Seite siegt. Behält er recht, gewinnt er.',
  'lesson.role.old-man': '{role_The} schläft für immer ein, sobald es mehr Nächte als Wölfe sind.',
  'lesson.role.old-woman':
    '{role_The} schickt jede Nacht jemanden für einen Tag fort: kein Wort, keine Stimme, aber auch keine Gefahr.',
  'lesson.role.one-eyed-seer':
    '{role_The} prüft jede Nacht eine Person. Findet sie einen Wolf, sieht sie nichts mehr, bis er ausgeschieden ist.',
  'lesson.role.oracle': 'Einmal im Spiel erfährt {role_the} die genaue Rolle einer Person.',
  'lesson.role.oracle-wolf':
    '{role_The} jagt mit dem Rudel. Er erfährt die genaue Rolle einer Person, immer wenn gerade ein Wolf ausgeschieden ist.',
  'lesson.role.outcast': 'Verliert ihr {role_acc}, versagen eine Nacht lang alle Fähigkeiten des Dorfes.',
  'lesson.role.outsider-wolf':
    '{role_The} verschläft den Aufruf des Rudels. Er erwacht allein und holt sich ein zusätzliches Opfer.',
  'lesson.role.pacifist': '{role_The} darf nie für eine Verurteilung stimmen.',
  'lesson.role.paranormal-investigator':
    'Einmal im Spiel prüft {role_the} eine Person samt beiden Nachbarn und erfährt, ob ein Wolf dabei ist.',
  'lesson.role.pet-wolf':
    '{role_The} jagt mit dem Rudel und sucht sich in der ersten Nacht einen Menschen aus. Scheidet der Wolf aus, geht sein Mensch mit.',
  'lesson.role.prairie-wolf':
    '{role_The} jagt mit dem Rudel und darf in der ersten Nacht einmal raten, wer die Seherin ist.',
  'lesson.role.priest':
    'Einmal im Spiel segnet {role_the} eine andere Person, und der nächste Angriff auf sie scheitert.',
  'lesson.role.prince':
    'Verurteilt ihr {role_acc}, erlebt ihr euer blaublütiges Wunder: Das erste Mal zählt nicht.',
  'lesson.role.professor-impatience':
    'Scheidet {role_the} aus, verdoppelt sich alles: zwei Abstimmungen pro Tag, zwei Opfer pro Nacht.',
  'lesson.role.reactive-seer':
    '{role_The} darf prüfen, ob eine Person ein Wolf ist, aber nur nach einem Tag, an dem das Dorf jemanden aus den eigenen Reihen verloren hat.',
  'lesson.role.reanimator':
    '{role_The} hilft den Wölfen. Einmal im Spiel darf er sich aber melden und für eine andere Person gehen. Dann gehört er zum Dorf.',
  'lesson.role.red-wolf':
    '{role_All} sind ein feindliches Rudel, mit eigenem Aufruf und eigenem Opfer. Sie gewinnen erst, wenn die anderen Wölfe weg sind.',
  'lesson.role.revealer':
    '{role_The} darf jede Nacht eine Person herausfordern. Ist sie ein Wolf, scheidet sie aus, sonst er selbst.',
  'lesson.role.reviler':
    '{role_The} hilft den Wölfen und darf jede Nacht jemanden verfluchen. Eine Sonderrolle des Dorfes scheidet aus. Bei allen anderen trifft der Fluch ihn selbst.',
  'lesson.role.robber':
    '{role_The} stiehlt in der ersten Nacht eine Karte, samt Rolle und Seite. Wer bestohlen wird, spielt ohne Fähigkeit für das Dorf weiter.',
  'lesson.role.sasquatch':
    '{role_The} beginnt beim Dorf. Endet aber ein Tag, ohne dass jemand ausscheidet, läuft er zum Rudel über.',
  'lesson.role.savant':
    '{role_The} kennt alle Rollen, kann in großen Runden einfache Dorfbewohner ausschalten und gewinnt, wenn er bis zum Ende durchhält.',
  'lesson.role.seer':
    '{role_The} erwacht jede Nacht, zeigt auf eine Person und erfährt von mir, ob das ein Wolf ist.',
  'lesson.role.sheepdog':
    '{role_The} muss für die Verurteilung stimmen, wenn die Zeit vor der Abstimmung abläuft.',
  'lesson.role.soothsayer':
    '{role_The} wählt in der ersten Nacht zwei Personen und erfährt, ob sie auf derselben Seite stehen.',
  'lesson.role.sorcerer-wolf':
    '{role_The} jagt mit dem Rudel und sucht jede Nacht die Seherin, bis der erste Wolf ausscheidet.',
  'lesson.role.sorceress':
    '{role_The} hilft den Wölfen, ohne sie zu kennen, und sucht jede Nacht die Seherin.',
  'lesson.role.spawn': '{role_The} hilft den Wölfen und wird selbst zum Wolf, wenn der letzte ausscheidet.',
  'lesson.role.spellcaster':
    '{role_The} lässt jede Nacht eine andere Person verstummen. Am nächsten Tag darf sie weder reden noch abstimmen.',
  'lesson.role.spoiler': '{role_The} muss nur bis zum Ende durchhalten, dann stiehlt er euch allen den Sieg.',
  'lesson.role.spy': '{role_The} hilft den Wölfen und erfährt jede Nacht, wen die Seherin geprüft hat.',
  'lesson.role.starving-wolf':
    '{role_The} jagt mit dem Rudel. Nach einem Tag ohne Verurteilung darf er sich auch eine Person neben dem Opfer holen.',
  'lesson.role.tanner':
    '{role_The} will verdächtig wirken. Er gewinnt nur, wenn er ausscheidet, ob am Tag oder nachts.',
  'lesson.role.teenage-werewolf':
    '{role_The} jagt mit dem Rudel und muss jeden Tag laut ‚Wolf‘ oder ‚Werwolf‘ sagen. Sonst ist er am Abend raus.',
  'lesson.role.the-blob':
    '{role_The} wabert Nacht für Nacht um den Kreis. Ihr spürt nichts davon, aber hat er euch alle, gewinnt er.',
  'lesson.role.the-cloak':
    '{role_The} hilft den Wölfen. Ein Wolf direkt neben ihm sieht für die Seherin harmlos aus.',
  'lesson.role.the-count':
    '{role_The} erfährt in der ersten Nacht, wie viele Wölfe in jeder Hälfte des Kreises sitzen.',
  'lesson.role.the-mummy':
    '{role_The} hypnotisiert jede Nacht eine neue Person, die am nächsten Tag so stimmen muss wie sie.',
  'lesson.role.the-thing':
    '{role_The} darf nachts eine Person neben sich antippen. Die weiß dann: Nebenan wohnt jemand Gutes.',
  'lesson.role.time-bandit':
    'Verliert ihr {role_acc} am Tag, dauert jeder weitere Tag eine Minute. Passiert es nachts, haben die Wölfe nur noch fünf Sekunden für ihre Wahl.',
  'lesson.role.tough-girl':
    '{role_The} hält nach einem Angriff der Wölfe noch einen Tag durch. Ist sie am Morgen mit einem Wolf allein, gewinnt das Dorf.',
  'lesson.role.tough-guy': '{role_The} hält nach einem Angriff der Wölfe noch einen Tag durch.',
  'lesson.role.troublemaker':
    'Einmal im Spiel wiegelt {role_the} das Dorf auf, und am nächsten Tag gibt es zwei Abstimmungen.',
  'lesson.role.vampire':
    '{role_All} sind eine eigene Seite, und Wölfe können ihnen nichts anhaben. Wer gebissen wird, scheidet am nächsten Tag aus, sobald irgendwer zweimal angeklagt wird.',
  'lesson.role.vanillacabra':
    '{role_The} jagt jede Nacht allein und erwischt nur einfache Dorfbewohner und Werwölfe. Hält er länger durch als sie alle, gewinnt er.',
  'lesson.role.village-idiot': '{role_The} liebt Prozesse und muss immer für die Verurteilung stimmen.',
  'lesson.role.villager':
    '{role_All} schlafen die Nacht durch. Am Tag haben sie ihre Stimme, ihr Mundwerk und ihren Verstand.',
  'lesson.role.virginia-woolf':
    '{role_The} wählt in der ersten Nacht eine Person. Scheidet Virginia früh aus, geht diese Person mit.',
  'lesson.role.warlock':
    '{role_The} sieht, wer angegriffen wurde. Einmal im Spiel darf er das Opfer retten und eine andere Person dafür gehen lassen.',
  'lesson.role.werewolf':
    '{role_All} sind das Rudel. Nachts wählen sie ein Opfer, und tagsüber tun sie, als wäre nichts gewesen.',
  'lesson.role.wise-old-man':
    '{role_The} erfährt, wer die Sonderrollen des Dorfes hat, scheidet aber am Ende des zweiten Tages aus.',
  'lesson.role.witch':
    '{role_The} sieht, wer angegriffen wurde. Einmal im Spiel darf sie das Opfer retten oder eine andere Person vergiften.',
  'lesson.role.wolf-cub':
    '{role_The} jagt mit dem Rudel. Scheidet es aus, holt sich das Rudel in der nächsten Nacht zwei Opfer.',
  'lesson.role.wolf-man': '{role_The} jagt mit dem Rudel, sieht für die Seherin aber harmlos aus.',
  'lesson.role.wolverine':
    '{role_The} jagt mit dem Rudel. Sitzt er von allen Wölfen dem Opfer am nächsten, hört ihr seine Metallklauen.',
  'lesson.role.zombie':
    '{role_The} beißt jede Nacht eine Person, die danach nie wieder abstimmt. Sind alle Übrigen gebissen, gewinnt er allein.',
  'lesson.described': 'Dann ist da noch {role_the}. {role_description}',
  'lesson.side.village': '{role_The} spielt für das Dorf.',
  'lesson.side.werewolf': '{role_The} jagt mit dem Rudel.',
  'lesson.side.ally': '{role_The} ist kein Wolf, gewinnt aber mit den Wölfen.',
  'lesson.side.vampire': '{role_The} gewinnt mit den Vampiren, beißt aber nicht mit.',
  'lesson.side.neutral': '{role_The} spielt allein und muss für den Sieg bis zum Ende durchhalten.',
  'lesson.every-night.none': 'Wer diese Karte hat, erwacht jede Nacht.',
  'lesson.every-night.kill': 'Wer diese Karte hat, darf jede Nacht jemanden aus dem Spiel nehmen.',
  'lesson.every-night.protect': 'Wer diese Karte hat, beschützt jede Nacht jemanden.',
  'lesson.every-night.inspect': 'Wer diese Karte hat, erfährt jede Nacht, ob eine Person ein Wolf ist.',
  'lesson.every-night.mark': 'Wer diese Karte hat, markiert jede Nacht jemanden.',
  'lesson.first-night.none': 'Wer diese Karte hat, erwacht in der ersten Nacht.',
  'lesson.first-night.kill': 'Wer diese Karte hat, darf in der ersten Nacht jemanden aus dem Spiel nehmen.',
  'lesson.first-night.protect': 'Wer diese Karte hat, beschützt in der ersten Nacht jemanden.',
  'lesson.first-night.inspect':
    'Wer diese Karte hat, erfährt in der ersten Nacht, ob eine Person ein Wolf ist.',
  'lesson.first-night.mark': 'Wer diese Karte hat, markiert in der ersten Nacht jemanden.',
  'lesson.revenge': 'Wer mit dieser Karte ausscheidet, darf eine beliebige Person mitnehmen.',
};
