# The order of the night, and what happens at dawn and by day.

- name: The night runs from set-up to the Insomniac
  seats: {Ann: insomniac, Bo: spellcaster, Cy: aura-seer, Di: seer, Ed: witch, Flo: huntress, Gus: werewolf, Hal: bodyguard, Ida: mason, Jo: mason, Kit: minion, Lou: cupid}
  play:
    - night: {}
      expect: {deaths: [], calls: [cupid, minion, mason, bodyguard, werewolf, huntress, witch, seer, aura-seer, spellcaster, insomniac]}

- name: All pack wolves share one call, and may pick one of their own
  seats: {Ann: werewolf, Bo: wolf-man, Cy: fruit-brute, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager, Ida: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo], awake: {werewolf: [Ann, Bo, Cy]}, uncalled: [wolf-man, fruit-brute]}

- name: Any call can end in no choice
  seats: {Ann: werewolf, Bo: cupid, Cy: doppelganger, Di: bodyguard, Ed: seer, Flo: witch, Gus: hoodlum, Hal: flipper, Ida: the-blob, Jo: robber}
  play:
    - night: {}
      expect: {deaths: [], roles: {Jo: robber}}

- name: A player attacked tonight still acts tonight
  seats: {Ann: werewolf, Bo: huntress, Cy: spellcaster, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo, huntress: Cy, spellcaster: Di}
      expect: {deaths: [Bo, Cy], votesNeeded: 3}

- name: Dead and spent roles are called with the same words
  seats: {Ann: werewolf, Bo: seer, Cy: huntress, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo, huntress: Di}
      expect: {deaths: [Bo, Di], said: &words ['Seer, open your eyes.', 'Seer, close your eyes.', 'Huntress, open your eyes.']}
    - day: {}
    - night: {}
      expect: {deaths: [], pretend: [seer], said: *words}

- name: A dead role’s call can be dropped once its card has been shown
  rules: {callDeadRoles: false}
  seats: {Ann: werewolf, Bo: seer, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo]}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [seer]}

- name: A dead role that the table has not seen is still called
  rules: {callDeadRoles: false, reveal: team}
  seats: {Ann: werewolf, Bo: seer, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo]}
    - day: {}
    - night: {}
      expect: {deaths: [], pretend: [seer]}

- name: A dead player’s role is read out by default
  seats: {Ann: werewolf, Bo: hunter, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {eliminate: Bo}
      expect: {deaths: [Bo], said: [Hunter]}

- name: With teams revealed, a dead player’s role is not read out
  rules: {reveal: team}
  seats: {Ann: werewolf, Bo: lycan, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {eliminate: Bo}
      expect: {deaths: [Bo], said: [village], unsaid: [Lycan]}

- name: By a house rule the Bodyguard guards himself
  rules: {guardSelf: true}
  seats: {Ann: werewolf, Bo: bodyguard, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {bodyguard: Bo, werewolf: Bo}
      expect: {deaths: []}

- name: An immune player can be picked, to no effect
  seats: {Ann: outsider-wolf, Bo: vampire, Cy: red-wolf, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {outsider-wolf: Bo, red-wolf: Bo}
      expect: {deaths: []}

- name: With too few legal targets, a role picks as many as there are
  seats: {Ann: werewolf, Bo: werewolf, Cy: werewolf, Di: cult-leader, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {cult-leader: [Ann, Bo]}
      expect: {deaths: []}
    - day: {}
    - night: {cult-leader: [Cy, Ed]}
      expect: {deaths: []}
    - day: {}
    - night: {cult-leader: [Flo, Gus]}
      expect: {deaths: []}
    - day: {}
    - night: {cult-leader: Hal}
      expect: {deaths: [], over: true, winners: [Di]}

- name: A guard has lapsed when the Hunter shoots at dawn
  meets: [protect, death-trigger]
  seats: {Ann: werewolf, Bo: bodyguard, Cy: hunter, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {bodyguard: Di, werewolf: Cy, hunter: Di}
      expect: {deaths: [Cy, Di]}

- name: A guard has lapsed when a bomb goes off at dawn
  seats: {Ann: werewolf, Bo: bodyguard, Cy: villager, Di: mad-bomber, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {bodyguard: Ed, werewolf: Di}
      expect: {deaths: [Cy, Di, Ed]}

- name: A guard is tried before a shield, which is kept
  seats: {Ann: werewolf, Bo: bodyguard, Cy: priest, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {bodyguard: Di, priest: Di, werewolf: Di}
      expect: {deaths: []}
    - day: {}
    - night: {werewolf: Di}
      expect: {deaths: []}
    - day: {}
    - night: {werewolf: Di}
      expect: {deaths: [Di]}

- name: The Witch is tried before a shield, which is kept
  seats: {Ann: werewolf, Bo: witch, Cy: priest, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {priest: Di, werewolf: Di, witch: {save: Di}}
      expect: {deaths: []}
    - day: {}
    - night: {werewolf: Di}
      expect: {deaths: []}

- name: The Witch’s rescue is spent even on a guarded player
  seats: {Ann: werewolf, Bo: witch, Cy: bodyguard, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {bodyguard: Di, werewolf: Di, witch: {save: Di}}
      expect: {deaths: []}
    - day: {}
    - night: {werewolf: Di}
      expect: {deaths: [Di], barred: {witch: [Di]}}

- name: A shield is tried before the Warlock, who is spent regardless
  seats: {Ann: werewolf, Bo: warlock, Cy: priest, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {priest: Di, werewolf: Di, warlock: [Di, Ed]}
      expect: {deaths: []}
    - day: {}
    - night: {werewolf: Di}
      expect: {deaths: [Di], barred: {warlock: [Di]}}

- name: A shield is tried before the Martyr
  meets: [protect, vote]
  seats: {Ann: werewolf, Bo: martyr, Cy: priest, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {priest: Di}
      expect: {deaths: []}
    - day: {eliminate: Di}
      expect: {deaths: [], unhinted: [Martyr]}
    - night: {}
    - day: {eliminate: Di, martyr: true}
      expect: {deaths: [Bo]}

- name: The Warlock is tried before the Grave Robber
  seats: {Ann: werewolf, Bo: warlock, Cy: grave-robber, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Cy, warlock: [Cy, Di]}
      expect: {deaths: [Di], roles: {Cy: grave-robber}}

- name: The Martyr is tried before the Grave Robber
  seats: {Ann: werewolf, Bo: martyr, Cy: grave-robber, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {eliminate: Cy, martyr: true}
      expect: {deaths: [Bo], roles: {Cy: grave-robber}}

- name: The Grave Robber is tried before the Reanimator
  seats: {Ann: werewolf, Bo: reanimator, Cy: grave-robber, Di: seer, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {eliminate: Cy, grave-robber: Di}
      expect: {deaths: [Di], roles: {Cy: seer}, teams: {Bo: werewolf}}

- name: A neighbor who was woken has acted, even with no choice made
  seats: {Ann: werewolf, Bo: villager, Cy: insomniac, Di: seer, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {deaths: [], told: {insomniac: true}}

- name: A first-night neighbor is heard on the first night only
  seats: {Ann: werewolf, Bo: villager, Cy: insomniac, Di: mason, Ed: mason, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {deaths: [], told: {insomniac: true}}
    - day: {}
    - night: {}
      expect: {deaths: [], told: {insomniac: false}}

- name: The night’s deaths are announced in seat order, without causes
  rules: {reveal: none}
  seats: {Ann: werewolf, Bo: huntress, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {}
    - night: {werewolf: Gus, huntress: Di}
      expect: {deaths: [Di, Gus], said: [Di and Gus], unsaid: [attacked, killed]}

- name: Two attacks on one player are one death
  seats: {Ann: werewolf, Bo: huntress, Cy: hunter, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Cy, huntress: Cy, hunter: Di}
      expect: {deaths: [Cy, Di]}

- name: Accusations clear at dusk
  seats: {Ann: vampire, Bo: villager, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {accuse: Cy}
      expect: {deaths: []}
    - night: {vampire: Di}
      expect: {deaths: []}
    - day: {accuse: Cy}
      expect: {deaths: []}

- name: A bond lasts for the whole game
  seats: {Ann: werewolf, Bo: cupid, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {cupid: [Cy, Di]}
      expect: {deaths: []}
    - day: {}
    - night: {}
    - day: {}
    - night: {}
    - day: {eliminate: Di}
      expect: {deaths: [Cy, Di]}

- name: A second elimination is offered, never forced
  seats: {Ann: werewolf, Bo: troublemaker, Cy: innocent, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {troublemaker: true, werewolf: Cy}
      expect: {deaths: [Cy]}
    - day: {eliminate: Di}
      expect: {deaths: [Di]}
    - night: {}
      expect: {deaths: [], eliminationsLeft: 1}

- name: A tied vote spares, and a majority eliminates
  seats: {Ann: werewolf, Bo: villager, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {vote: [{on: Gus, hands: [Ann, Bo, Cy, Di]}, {on: Hal, hands: [Ann, Bo, Cy, Di, Ed]}]}
      expect: {deaths: [Hal]}

- name: By the printed rule nobody at all attacks on night 1
  rules: {firstNightKill: false}
  seats: {Ann: werewolf, Bo: huntress, Cy: chupacabra, Di: vampire, Ed: outsider-wolf, Flo: witch, Gus: revealer, Hal: red-wolf, Ida: villager, Jo: villager, Kit: villager, Lou: villager}
  play:
    - night: {}
      expect: {deaths: [], barred: {huntress: [Lou], chupacabra: [Ann], vampire: [Lou], outsider-wolf: [Lou], witch: [Lou], revealer: [Ann], red-wolf: [Lou]}}

- name: Two players who shoot on dying each get their shot at one dawn
  seats: {Ann: werewolf, Bo: hunter, Cy: hunter-wolf, Di: huntress, Ed: villager, Flo: villager, Gus: villager, Hal: villager, Ida: villager, Jo: villager}
  play:
    - night: {werewolf: Bo, huntress: Cy, hunter: Ed, hunter-wolf: Flo}
      expect: {deaths: [Bo, Cy, Ed, Flo]}
