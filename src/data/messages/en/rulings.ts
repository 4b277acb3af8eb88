// A key names the roles whose page in the guide shows the ruling.
export const rulings = {
  'ruling.alpha-wolf':
    'The victim turns at once, guarded or not. A Vampire does not turn, and the bite is spent all the same.',
  'ruling.apprentice-exposer': 'Naming a wolf spends the use.',
  'ruling.apprentice-illusionist+illusionist':
    'The check on this player gets a true answer; the illusion begins with the next check.',
  'ruling.illusionist': 'A second check on the Illusionist does not end the illusion.',
  'ruling.apprentice-seer':
    'Once promoted, the Apprentice is the Seer for every role that looks for one. With no Seer in the deck there is no promotion.',
  'ruling.assassin+cutthroat': 'The kill is made by day, and does not use up the village’s vote.',
  'ruling.auracabra+matchmaker+nosferatu':
    'Wins as one of the last two, unless the other can still kill this player at night; a bite counts. No team wins while this player lives.',
  'ruling.big-bad-wolf':
    'The neighbor comes on top of any other extra victim. Two holders of this role still add only one.',
  'ruling.black-cat':
    'The Black Cat picks the victim, and picks again after naming someone outside the team. A survivor does not win.',
  'ruling.black-cat+blind-mary+bloody-mary':
    'If neither the village nor the werewolves are to blame for the death, there is no new team and no kill.',
  'ruling.blighted+outsider-wolf':
    'This kill comes on top of the pack’s, and either may hit the other’s wolves.',
  'ruling.blind-mary': 'Outside her own call she keeps her eyes closed. If she survives, she does not win.',
  'ruling.bloody-mary': 'If she survives, she wins when the village does.',
  'ruling.bogeyman':
    'Record “No choice” for a pack that is too slow; the Bogeyman’s pick then counts as the pack’s attack. The win is earned, dead or alive, once no other living player holds a role that is called after night 1, and play goes on.',
  'ruling.copycat': 'A death after dawn has been announced counts as a death by day.',
  'ruling.count-dracula': 'The win is judged at dawn, on brides chosen before the previous day.',
  'ruling.count-lycanthrope+the-count':
    'The circle is cut opposite the player, and someone exactly opposite is on the left.',
  'ruling.cult-leader+the-blob':
    'An heir carries on the same list. A dead holder still wins if everyone alive is on it.',
  'ruling.cupid':
    'The lovers’ teams are compared when the game ends, not when they are paired. A lover who outlives the other goes back to their own team.',
  'ruling.cursed+blighted':
    'The turn comes at dawn, however many of the pack’s attacks land, so a check on the night of the bite finds no wolf.',
  'ruling.cursed+blighted+diseased+infected+tough-guy+tough-girl':
    'An attack that a guard, a rescue or a shield stops has no effect on this role.',
  'ruling.den-mother': 'She is told what the Seer was shown, true or not.',
  'ruling.devotee': 'The wolf is drawn at random from the living.',
  'ruling.diseased+infected': 'Only the wolves who made the kill fall sick. They lose any extra victim too.',
  'ruling.drunk':
    'The true card is a Werewolf, or a village card that is still of use on night 3. It is named with the roles in play and called from night 1. Until night 3 only wolf checks see it.',
  'ruling.empath+evil-empath': 'The answer goes by true wolves, and is no once the Seer is dead.',
  'ruling.father-time':
    'Only the discussion clock counts, once a day. The win is earned dead or alive, and play goes on.',
  'ruling.flipper': 'A dead Flipper shares the result of the side picked. One who is alive at the end loses.',
  'ruling.frankensteins-monster':
    'Gained abilities add up and are used at the dead role’s call. Teams, ways to win, disguises, duties and any part in the wolves’ hunt do not pass on. The Prince’s pardon passes on without the title. The deck builder counts the card as +2.',
  'ruling.furry+sheepdog': 'The duty binds every vote of a day whose clock ran out before its first verdict.',
  'ruling.gladys+oracle-wolf+reactive-seer': 'Each death gives one night of the power: the next.',
  'ruling.grave-robber':
    'The substitute dies past any protection, and is announced with their own role. At night the Grave Robber is woken by a tap.',
  'ruling.hoodlum':
    'The win is earned as soon as the last marked player dies with the Hoodlum alive, and play goes on.',
  'ruling.illuminati+savant': 'The win is earned with three or fewer alive, and play goes on.',
  'ruling.infected':
    'If the village would win while this player lives, the killers that the deck had win instead: the werewolves and the vampires, or failing both, the wolves who play alone.',
  'ruling.influencer': 'When everyone points, no vote is added.',
  'ruling.investigator': 'May be one of the three, and is told which team resulted.',
  'ruling.kamikaze-wolf': 'On a first night with no attacks, the check kills nobody.',
  'ruling.leprechaun': 'Is shown the victims first, and moves one attack a night.',
  'ruling.magician':
    'The tricks are a wolf check, a guard, a save, a kill and a silence, once each, chosen by the player.',
  'ruling.magistrate':
    'The ruling flips a verdict either way, before any card is shown. After an elimination is overturned, the village may vote again. A silenced Magistrate may still rule, by a gesture.',
  'ruling.mama-wolf+mystery-wolf':
    'A framed player keeps role and team, is not told, and stays framed for the game.',
  'ruling.mason': 'Whoever mentions the Masons dies that night, and still shares their team’s result.',
  'ruling.master-tanner': 'The win stands whatever follows, and play goes on.',
  'ruling.matchmaker': 'A group has room for at least two.',
  'ruling.mentalist+soothsayer': 'Solo players share a team only with holders of the same role.',
  'ruling.minion': 'The wolves are shown the Minion at their first call.',
  'ruling.minion+devotee': 'Is not shown the Red Wolves, who are the pack’s rivals.',
  'ruling.mummer+the-mummy':
    'The hold lasts for the next day, and its target is shown whom to follow. Of two holds on one voter, or on each other, the later stands. A hold overrides a duty to vote one way.',
  'ruling.old-man': 'He dies on the first night whose number is greater than the count of living wolves.',
  'ruling.old-woman':
    'A shot, a bite or an explosion by day does nothing to the absent player. A linked death still reaches them.',
  'ruling.outcast':
    'Village roles are called as usual, get no answer and spend nothing. The hex has lapsed by the time that dawn’s deaths set anything off, and it stops no change of side.',
  'ruling.reanimator': 'Is asked before each death is final, at dawn or by day.',
  'ruling.red-wolf':
    'Red Wolves seem to be wolves, must be dead for the village to win, and win together once they equal the rest and no other wolf lives. A living Vampire holds up their win, as it does the pack’s.',
  'ruling.robber':
    'The Robber is called first. The victim gets the Robber card, is told at once, and is a village player with no power.',
  'ruling.sasquatch': 'Any death during the discussion keeps the Sasquatch human that day.',
  'ruling.seer': 'The Seer checks someone else.',
  'ruling.spawn+doppelganger':
    'Cards pass on first, so the Spawn does not turn if the last wolf has an heir. An heir to the Spawn turns at once if no wolf is left.',
  'ruling.starving-wolf+martyr':
    'A Martyr who dies for the condemned counts as voted out, so the Starving Wolf gets no second victim.',
  'ruling.teenage-werewolf':
    'The moderator is asked at dusk. A silenced or absent player is excused, and so is an heir who has not been told.',
  'ruling.the-blob': 'Absorbing starts on night 1 and stops when the Blob dies.',
  'ruling.the-cloak': 'Hides its neighbors only while it lives.',
  'ruling.time-bandit':
    'On dying, joins the team that is not to blame. A pack that is too slow kills nobody.',
  'ruling.tough-girl':
    'Her last stand is judged at dawn only. If a vote leaves her alone with a wolf, the wolves win.',
  'ruling.vampire+nosferatu':
    'A bite that nothing sets off lapses at dusk. A guard does not stop it; a shield does.',
  'ruling.vanillacabra':
    'Plain Werewolves die as well as plain Villagers. The win is earned when neither is left, and play goes on.',
  'ruling.virginia-woolf': 'The link lapses at the end of its last day.',
  'ruling.warlock': 'The other player dies only if nothing else has saved the first.',
  'ruling.wise-old-man':
    'He sees the players, not their roles. A pack attack still kills him, and the Seer’s extra check comes that night.',
  'ruling.witch+warlock':
    'Is shown everyone attacked so far that night, guarded or not. A save stops all of that night’s attacks on the player.',
  'ruling.wolverine':
    'Distance is counted in living seats, the shorter way around. A tie makes the noise. Only the pack’s own pick counts, wherever the attack ends up.',
} as const;
