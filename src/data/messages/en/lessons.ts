// What the table is told of each role before the first night. The role guide has the exact rules.
export const lessons = {
  'lesson.role.alpha-wolf':
    '{role_The} hunts with the pack. Once, on the night after a wolf is lost by day, the pack’s victim can be made a wolf instead.',
  'lesson.role.apprentice-exposer':
    'Once a game, {role_the} has me tell you all someone’s role. If that someone is a wolf, I say nothing.',
  'lesson.role.apprentice-illusionist':
    '{role_The} helps the wolves. If the Seer checks this player, my next answer to the Seer is a lie.',
  'lesson.role.apprentice-seer': '{role_The} waits, and takes over when the Seer is gone.',
  'lesson.role.assassin':
    'Once a day, {role_the} can put a neighbor out by catching their eye, and then nodding to me.',
  'lesson.role.assassin-wolf':
    '{role_The} hunts with the pack, and on going out may take one neighbor along.',
  'lesson.role.aura-seer':
    'Each night, {role_the} learns whether one player has a special role: anything but a plain Villager or Werewolf.',
  'lesson.role.auracabra':
    '{role_The} hunts alone each night, harms only special roles, and wins as one of the last two.',
  'lesson.role.beholder': '{role_The} learns on the first night who the Seer is.',
  'lesson.role.big-bad-wolf': 'While {role_the} lives, the pack may also take a neighbor of its victim.',
  'lesson.role.black-cat':
    'Cross {role_the} at your peril. Whichever side puts the cat out loses a player too, and the cat joins the other.',
  'lesson.role.blighted':
    '{role_The} starts with the village, but if attacked by the pack, becomes a wolf who hunts alone.',
  'lesson.role.blind-mary':
    '{role_The} has no side until she is out. Then she turns against those to blame, and takes any one player each night.',
  'lesson.role.bloody-mary':
    '{role_The} plays for the village while she lives. Once she is out, she takes a player each night from the side to blame.',
  'lesson.role.bodyguard':
    '{role_The} keeps one player safe each night, but never the same one twice in a row.',
  'lesson.role.bogeyman':
    'When the wolves are slow to agree, {role_the} chooses for them, and wins once nobody else is left to wake at night.',
  'lesson.role.chupacabra':
    '{role_The} hunts wolves by night, and after them, anyone. Nobody else can win until it is gone.',
  'lesson.role.copycat':
    '{role_The} picks a player on the first night, and takes their role if they go out by day. If they go by night, both go.',
  'lesson.role.count-dracula':
    '{role_The} takes a bride each night, and wins alone by keeping three alive for a day and a night.',
  'lesson.role.count-lycanthrope':
    '{role_The} helps the wolves, and learns how many sit in each half of the circle, and which half holds the Seer.',
  'lesson.role.cult-leader':
    '{role_The} recruits in secret each night, and wins alone once everyone left is in the cult.',
  'lesson.role.cupid':
    '{role_The} makes two of you fall in love. If one is out, so is the other. Lovers from different sides win only as the last two.',
  'lesson.role.cursed':
    '{role_The} starts with the village, but if attacked by the wolves, becomes one of them.',
  'lesson.role.cutthroat':
    'Once a game, by day, {role_the} can put a neighbor out by catching their eye, and then nodding to me.',
  'lesson.role.den-mother':
    '{role_The} helps the wolves, and learns each night whether the Seer has found one.',
  'lesson.role.devotee': '{role_The} helps the wolves, and is shown one more of them each night.',
  'lesson.role.dire-wolf':
    '{role_The} hunts with the pack, and picks a companion on the first night. If the companion goes, so does this wolf.',
  'lesson.role.diseased': 'If the wolves take {role_the}, they are too sick to hunt the next night.',
  'lesson.role.doppelganger':
    '{role_The} picks a player on the first night, and takes over their role and side when they go out.',
  'lesson.role.dreamwolf':
    '{role_The} is a wolf who sleeps through the pack’s call, until another wolf is lost and I tap their shoulder.',
  'lesson.role.drunk':
    '{role_The} plays as a Villager until the third night, and then learns their true role, which may be on either side.',
  'lesson.role.elusive-seer': '{role_The} learns on the first night who all the plain Villagers are.',
  'lesson.role.empath': '{role_The} senses each night whether a wolf sits beside the Seer.',
  'lesson.role.evil-empath':
    '{role_The} helps the wolves, and senses each night whether one sits beside the Seer.',
  'lesson.role.exploding-wolf':
    '{role_The} hunts with the pack, and on going out takes both neighbors along.',
  'lesson.role.exposer':
    'Once a game, {role_the} picks a player at night, and in the morning I tell you all their role.',
  'lesson.role.eye-of-the-seer': 'Once {role_the} is gone, the Seer can never find a wolf again.',
  'lesson.role.fang-face':
    '{role_The} meets the pack on the first night, then sleeps until no other wolf is left.',
  'lesson.role.father-time':
    '{role_The} wants you to dither, and wins if the day’s clock runs out three times.',
  'lesson.role.flipper':
    '{role_The} picks a side on the first night, but has to be out of the game to share its win.',
  'lesson.role.frankensteins-monster':
    '{role_The} plays for the village, and gains the power of every special role that goes out.',
  'lesson.role.fruit-brute': '{role_The} hunts with the pack, but as the last wolf left, harms nobody.',
  'lesson.role.furry':
    '{role_The} hunts with the pack, and must vote to spare if the clock runs out before a vote.',
  'lesson.role.gemini':
    'The {role_plural} are twins who meet on the first night, so each has someone to trust.',
  'lesson.role.ghost':
    '{role_The} is gone by the first morning, but may give you one letter a day as a clue. No names, and no initials.',
  'lesson.role.gladys':
    'On the night after she loses a neighbor, {role_the} learns whether either player now beside her is up and about.',
  'lesson.role.grave-robber':
    '{role_The} cheats death once, by pointing at someone to go instead, and taking their role. At night, my tap is the cue.',
  'lesson.role.hoodlum':
    '{role_The} marks one player for each wolf on the first night, and wins by outlasting them all.',
  'lesson.role.hunter':
    '{role_The} never goes quietly, and when put out of the game, may take any one player along.',
  'lesson.role.hunter-wolf':
    '{role_The} hunts with the pack, and on going out may take any one player along.',
  'lesson.role.huntress': '{role_The} has a single shot, to use on any night.',
  'lesson.role.illuminati':
    '{role_The} learns everyone’s role on the first night, and wins by lasting to the final three.',
  'lesson.role.illusion-artist':
    '{role_The} helps the wolves by veiling one player each night. The Seer gets the wrong answer about that player.',
  'lesson.role.illusionist':
    '{role_The} helps the wolves. Once the Seer checks this player, all my later answers to the Seer are lies.',
  'lesson.role.infected':
    'The village can’t win while {role_the} is among you. But wolves who take this player are too sick to hunt the next night.',
  'lesson.role.influencer':
    '{role_The} secretly adds a vote to every trial: against the accused while in the game, and for them afterwards.',
  'lesson.role.innocent':
    'The day after you lose {role_the}, you must keep voting until you catch someone on the wolves’ side.',
  'lesson.role.insomniac': '{role_The} lies awake, and learns each night whether a neighbor was up.',
  'lesson.role.investigator':
    '{role_The} checks three players in a row on the first night, and joins the village if one is a wolf, or the wolves if none is.',
  'lesson.role.kamikaze-wolf':
    '{role_The} hunts with the pack. If the Seer checks this wolf, both go out, unless it is the last wolf.',
  'lesson.role.leprechaun':
    '{role_The} sees the pack’s victim each night, and may send the wolves next door instead.',
  'lesson.role.lone-wolf': '{role_The} hunts with the pack, but wins only as the last wolf standing.',
  'lesson.role.lycan': '{role_The} is a loyal villager who, sadly, looks like a wolf to the Seer.',
  'lesson.role.mad-bomber': '{role_The} goes out with a bang, and takes both neighbors along.',
  'lesson.role.mad-destroyer':
    'On going out, {role_the} points left or right. The more wolves are left, the more players on that side go too.',
  'lesson.role.magician':
    '{role_The} has five tricks, each good for one night: to check, guard, save, remove or silence a player.',
  'lesson.role.magistrate': 'Once a game, {role_the} may speak up right after a vote, and reverse it.',
  'lesson.role.mama-wolf':
    '{role_The} hunts with the pack, and picks one player who will always look like a wolf to the Seer.',
  'lesson.role.martyr': 'Right after a vote, {role_the} may speak up, and go out in place of the condemned.',
  'lesson.role.mason':
    'The {role_plural} meet on the first night. Their order is secret: whoever so much as hints at it is gone by morning.',
  'lesson.role.master-tanner':
    '{role_The} wins by going out, but must first last one day more than there are wolves.',
  'lesson.role.matchmaker':
    'Each night, {role_the} ties a few of you together, so that if one goes, all go, and wins as one of the last two.',
  'lesson.role.mayor': '{role_The} has a vote that secretly counts twice.',
  'lesson.role.mentalist':
    '{role_The} picks two players each night, and learns whether they are on the same side.',
  'lesson.role.minion': '{role_The} is no wolf, but knows who the wolves are, and wins with them.',
  'lesson.role.mortician': '{role_The} may put one player out each night, and retires after catching a wolf.',
  'lesson.role.mountain-wolf':
    '{role_The} hunts with the pack, and on the first night learns whether the Seer is in a chosen group.',
  'lesson.role.mummer':
    '{role_The} helps the wolves, and picks a player each night who must copy their votes the next day.',
  'lesson.role.mystery-wolf':
    '{role_The} hunts with the pack, and on the second and third nights makes a player look like a wolf to the Seer.',
  'lesson.role.mystic-seer': '{role_The} learns one player’s exact role each night.',
  'lesson.role.mystic-wolf':
    '{role_The} hunts with the pack, then wakes alone to learn one player’s exact role.',
  'lesson.role.necromancer':
    '{role_The} binds two players each night. If one is gone by dawn, so is the other.',
  'lesson.role.nosferatu':
    '{role_The} bites by night, and wins as one of the last two. The bitten go out the next day, as soon as anyone is accused twice.',
  'lesson.role.nostradamus':
    '{role_The} foretells the winning side on the first night, and wins if it comes true.',
  'lesson.role.old-man': '{role_The} slips away in his sleep, once the nights outnumber the wolves.',
  'lesson.role.old-woman':
    'Each night, {role_the} sends someone away for a day: no voice, no vote, and no danger.',
  'lesson.role.one-eyed-seer':
    '{role_The} checks one player each night, but after finding a wolf, sees nothing more until that wolf is out.',
  'lesson.role.oracle': 'Once a game, {role_the} learns one player’s exact role.',
  'lesson.role.oracle-wolf':
    '{role_The} hunts with the pack, and learns one player’s exact role whenever a wolf has just been lost.',
  'lesson.role.outcast': 'Lose {role_the}, and every village power fails for a night.',
  'lesson.role.outsider-wolf':
    '{role_The} sleeps through the pack’s call, and wakes alone to take an extra victim.',
  'lesson.role.pacifist': '{role_The} may never vote to put anyone out.',
  'lesson.role.paranormal-investigator':
    'Once a game, {role_the} learns whether there is a wolf among one player and their two neighbors.',
  'lesson.role.pet-wolf':
    '{role_The} hunts with the pack, and picks an owner on the first night. If the pet goes, so does the owner.',
  'lesson.role.prairie-wolf':
    '{role_The} hunts with the pack, and gets one guess at the Seer on the first night.',
  'lesson.role.priest': 'Once a game, {role_the} blesses another player, and the next attack on them fails.',
  'lesson.role.prince':
    'Vote {role_the} out, and you get a royal surprise: the first time, it doesn’t count.',
  'lesson.role.professor-impatience':
    'Once {role_the} is gone, everything doubles: two votes a day, and two victims a night.',
  'lesson.role.reactive-seer':
    '{role_The} may check one player for a wolf, but only after a day when the village lost one of its own.',
  'lesson.role.reanimator':
    '{role_The} helps the wolves, but once a game may speak up to go out in someone’s place, and so join the village.',
  'lesson.role.red-wolf':
    'The {role_plural} are a rival pack, with a call and a victim of their own. They win only once the other wolves are gone.',
  'lesson.role.revealer':
    '{role_The} may challenge one player each night. A wolf goes out; but if it is no wolf, the challenger does.',
  'lesson.role.reviler':
    '{role_The} helps the wolves, and may curse one player each night. A special villager goes out; on anyone else, the curse rebounds.',
  'lesson.role.robber':
    '{role_The} steals someone’s card on the first night, and takes their role and side. Whoever is robbed plays on for the village, with no power.',
  'lesson.role.sasquatch':
    '{role_The} starts with the village, but joins the pack if a day ever ends with nobody out.',
  'lesson.role.savant':
    '{role_The} knows everyone’s role, can pick off plain Villagers in a big game, and wins by lasting to the end.',
  'lesson.role.seer':
    '{role_The} wakes each night, points at one player, and learns from me whether they are a wolf.',
  'lesson.role.sheepdog': '{role_The} must vote to eliminate if the clock runs out before a vote.',
  'lesson.role.soothsayer':
    '{role_The} picks two players on the first night, and learns whether they are on the same side.',
  'lesson.role.sorcerer-wolf':
    '{role_The} hunts with the pack, and searches for the Seer each night, until the first wolf is lost.',
  'lesson.role.sorceress':
    '{role_The} helps the wolves without knowing who they are, and searches for the Seer each night.',
  'lesson.role.spawn': '{role_The} helps the wolves, and becomes one when the last of them is gone.',
  'lesson.role.spellcaster':
    '{role_The} silences a different player each night. The next day, they can’t speak or vote.',
  'lesson.role.spoiler': '{role_The} only has to last to the end, to steal the win from all of you.',
  'lesson.role.spy': '{role_The} helps the wolves, and learns each night whom the Seer has checked.',
  'lesson.role.starving-wolf':
    '{role_The} hunts with the pack, and after a day with nobody voted out, may also take a neighbor of the victim.',
  'lesson.role.tanner':
    '{role_The} wants to look guilty, and wins only by being put out, by day or by night.',
  'lesson.role.teenage-werewolf':
    '{role_The} hunts with the pack, and must say ‘wolf’ or ‘werewolf’ aloud every day, or be out at dusk.',
  'lesson.role.the-blob':
    '{role_The} oozes around the circle night by night. You won’t feel a thing, but once it has you all, it wins.',
  'lesson.role.the-cloak': '{role_The} helps the wolves. A wolf in the next seat looks harmless to the Seer.',
  'lesson.role.the-count':
    '{role_The} learns on the first night how many wolves sit in each half of the circle.',
  'lesson.role.the-mummy':
    '{role_The} entrances a new player each night, who must copy their votes the next day.',
  'lesson.role.the-thing':
    '{role_The} may reach out at night and tap a neighbor, who then knows there is a friend next door.',
  'lesson.role.time-bandit':
    'Lose {role_the} by day, and every later day lasts one minute. If it happens at night, the wolves get only five seconds to choose.',
  'lesson.role.tough-girl':
    '{role_The} holds on for a day after the wolves attack, and wins it for the village if dawn finds her alone with one.',
  'lesson.role.tough-guy': '{role_The} holds on for one more day after the wolves attack.',
  'lesson.role.troublemaker': 'Once a game, {role_the} stirs things up, and the next day has two votes.',
  'lesson.role.vampire':
    'The {role_plural} are a side of their own, and wolves can’t harm them. Whoever they bite goes out the next day, as soon as anyone is accused twice.',
  'lesson.role.vanillacabra':
    '{role_The} hunts alone each night, harms only plain Villagers and Werewolves, and wins by outlasting them all.',
  'lesson.role.village-idiot': '{role_The} loves a good trial, and must always vote to eliminate.',
  'lesson.role.villager':
    'The {role_plural} sleep all night. By day they have a voice, a vote, and their wits.',
  'lesson.role.virginia-woolf':
    '{role_The} picks a player on the first night. If she goes out early in the game, so do they.',
  'lesson.role.warlock':
    '{role_The} sees who has been attacked, and once a game may save them by naming someone to go instead.',
  'lesson.role.werewolf':
    'The {role_plural} are the pack. They wake each night to choose a victim, and spend the day acting like everyone else.',
  'lesson.role.wise-old-man':
    '{role_The} learns which villagers have special roles, but is gone when the second day ends.',
  'lesson.role.witch':
    '{role_The} sees who has been attacked, and once a game may save them, or poison someone else.',
  'lesson.role.wolf-cub':
    '{role_The} hunts with the pack. If the cub is lost, the pack takes two victims the next night.',
  'lesson.role.wolf-man': '{role_The} hunts with the pack, but looks harmless to the Seer.',
  'lesson.role.wolverine':
    '{role_The} hunts with the pack. When this is the wolf nearest the victim, you will all hear metal claws.',
  'lesson.role.zombie':
    '{role_The} bites someone each night, who never votes again, and wins alone once everyone left is bitten.',

  // A role that has no lesson of its own.
  'lesson.described': 'Then there is {role_the}. {role_description}',

  // A moderator’s own role.
  'lesson.side.village': '{role_The} plays for the village.',
  'lesson.side.werewolf': '{role_The} hunts with the pack.',
  'lesson.side.ally': '{role_The} is no wolf, but wins with the wolves.',
  'lesson.side.vampire': '{role_The} wins with the vampires, but takes no part in their bite.',
  'lesson.side.neutral': '{role_The} plays alone, and wins by lasting to the end.',
  'lesson.every-night.none': 'This player wakes each night.',
  'lesson.every-night.kill': 'Each night, this player may put someone out.',
  'lesson.every-night.protect': 'Each night, this player keeps someone safe.',
  'lesson.every-night.inspect': 'Each night, this player learns whether someone is a wolf.',
  'lesson.every-night.mark': 'Each night, this player leaves a mark on someone.',
  'lesson.first-night.none': 'This player wakes on the first night.',
  'lesson.first-night.kill': 'On the first night, this player may put someone out.',
  'lesson.first-night.protect': 'On the first night, this player keeps someone safe.',
  'lesson.first-night.inspect': 'On the first night, this player learns whether someone is a wolf.',
  'lesson.first-night.mark': 'On the first night, this player leaves a mark on someone.',
  'lesson.revenge': 'On going out, this player may take anyone along.',
} as const;
