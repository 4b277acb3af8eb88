# Village roles that learn something, or tell it to the table.

- name: The Apprentice Exposer has one role announced
  seats: {Ann: werewolf, Bo: apprentice-exposer, Cy: hunter, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {deaths: []}
    - day: {}
    - night: {apprentice-exposer: Cy}
      expect: {deaths: [], said: [Hunter]}
    - day: {}
    - night: {}
      expect: {deaths: [], barred: {apprentice-exposer: [Ann, Di]}, unsaid: [Hunter]}

- name: The Apprentice Exposer’s use is wasted on a wolf
  seats: {Ann: wolf-man, Bo: apprentice-exposer, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {}
    - night: {apprentice-exposer: Ann}
      expect: {deaths: [], unsaid: [Wolf Man, Ann]}
    - day: {}
    - night: {}
      expect: {deaths: [], barred: {apprentice-exposer: [Cy]}}

- name: The Exposer has one role announced, even a wolf’s
  seats: {Ann: wolf-man, Bo: exposer, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {}
    - night: {exposer: Ann}
      expect: {deaths: [], said: [Wolf Man]}
    - day: {}
    - night: {}
      expect: {deaths: [], calls: [exposer], barred: {exposer: [Cy]}, unsaid: [Wolf Man]}

- name: The Apprentice Seer sleeps until promoted, and is then the Seer to all
  seats: {Ann: werewolf, Bo: seer, Cy: apprentice-seer, Di: sorceress, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo, sorceress: Cy}
      expect: {deaths: [Bo], awake: {seer: [Bo]}, told: {sorceress: false}}
    - day: {}
    - night: {sorceress: Cy, seer: Ann}
      expect: {deaths: [], awake: {seer: [Cy]}, told: {sorceress: true, seer: true}}

- name: The Aura Seer tells special roles from plain ones on any team
  seats: {Ann: werewolf, Bo: aura-seer, Cy: wolf-cub, Di: tanner, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {aura-seer: Ann}
      expect: {deaths: [], told: {aura-seer: false}}
    - day: {}
    - night: {aura-seer: Cy}
      expect: {deaths: [], told: {aura-seer: true}}
    - day: {}
    - night: {aura-seer: Di}
      expect: {deaths: [], told: {aura-seer: true}}
    - day: {}
    - night: {aura-seer: Ed}
      expect: {deaths: [], told: {aura-seer: false}}

- name: The Beholder is shown the Seer, once
  seats: {Ann: werewolf, Bo: beholder, Cy: seer, Di: aura-seer, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {deaths: [], told: {beholder: [Cy]}}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [beholder]}

- name: The Elusive Seer is shown the plain Villagers, once
  seats: {Ann: werewolf, Bo: elusive-seer, Cy: hunter, Di: villager, Ed: villager, Flo: villager}
  play:
    - night: {werewolf: Di}
      expect: {deaths: [Di], told: {elusive-seer: [Di, Ed, Flo]}}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [elusive-seer]}

- name: The Empath senses a wolf beside a living Seer
  seats: {Ann: werewolf, Bo: villager, Cy: seer, Di: empath, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo], told: {empath: false}}
    - day: {}
    - night: {werewolf: Cy}
      expect: {deaths: [Cy], told: {empath: true}}
    - day: {}
    - night: {}
      expect: {deaths: [], told: {empath: false}}

- name: Without the Eye of the Seer, the Seer finds no wolf again
  meets: [death-trigger, disguise]
  seats: {Ann: werewolf, Bo: eye-of-the-seer, Cy: seer, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo, seer: Ann}
      expect: {deaths: [Bo], told: {seer: true}, hinted: [Ann is a wolf]}
    - day: {}
    - night: {seer: Ann}
      expect: {deaths: [], told: {seer: false}}
    - day: {}
    - night: {seer: Ann}
      expect: {deaths: [], told: {seer: false}}

- name: The Gemini meet once, and share nothing else
  seats: {Ann: werewolf, Bo: gemini, Cy: gemini, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo], awake: {gemini: [Bo, Cy]}}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [gemini]}

- name: Gladys listens on the one night after each neighbor’s death
  seats: {Ann: werewolf, Bo: villager, Cy: gladys, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Di}
      expect: {deaths: [Di], unhinted: [Thumbs]}
    - day: {}
    - night: {}
      expect: {deaths: [], calls: [werewolf, gladys], told: {gladys: false}}
    - day: {}
    - night: {werewolf: Bo}
      expect: {deaths: [Bo], unhinted: [Thumbs]}
    - day: {}
    - night: {}
      expect: {deaths: [], told: {gladys: true}}

- name: The Insomniac hears a neighbor who is killed that night
  seats: {Ann: werewolf, Bo: villager, Cy: insomniac, Di: seer, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Di, seer: Ann}
      expect: {deaths: [Di], told: {insomniac: true}}

- name: The Mentalist compares two teams every night
  seats: {Ann: werewolf, Bo: mentalist, Cy: sorceress, Di: hunter, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {mentalist: [Ann, Cy]}
      expect: {deaths: [], told: {mentalist: true}}
    - day: {}
    - night: {mentalist: [Ann, Di]}
      expect: {deaths: [], told: {mentalist: false}}
    - day: {}
    - night: {mentalist: [Di, Ed]}
      expect: {deaths: [], told: {mentalist: true}}

- name: The Mystic Seer learns true roles
  seats: {Ann: wolf-man, Bo: mystic-seer, Cy: lycan, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {mystic-seer: Ann}
      expect: {deaths: [], told: {mystic-seer: wolf-man}}
    - day: {}
    - night: {mystic-seer: Cy}
      expect: {deaths: [], told: {mystic-seer: lycan}}

- name: The One-Eyed Seer can’t look away from a living wolf
  meets: [attack, inspect]
  seats: {Ann: werewolf, Bo: werewolf, Cy: one-eyed-seer, Di: huntress, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {one-eyed-seer: Ed}
      expect: {deaths: [], told: {one-eyed-seer: false}}
    - day: {}
    - night: {one-eyed-seer: Ann}
      expect: {deaths: [], told: {one-eyed-seer: true}}
    - day: {}
    - night: {huntress: Ann}
      expect: {deaths: [Ann], barred: {one-eyed-seer: [Bo, Di, Ed]}}
    - day: {}
    - night: {one-eyed-seer: Bo}
      expect: {deaths: [], told: {one-eyed-seer: true}}

- name: The Oracle learns one role, on any night
  seats: {Ann: werewolf, Bo: oracle, Cy: hunter, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
    - day: {}
    - night: {oracle: Cy}
      expect: {deaths: [], told: {oracle: hunter}}
    - day: {}
    - night: {}
      expect: {deaths: [], barred: {oracle: [Ann, Cy]}}

- name: The Paranormal Investigator senses a wolf beside the target, once
  meets: [inspect, seating]
  seats: {Ann: werewolf, Bo: villager, Cy: villager, Di: villager, Ed: paranormal-investigator, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
      expect: {deaths: [Bo]}
    - day: {}
    - night: {paranormal-investigator: Cy}
      expect: {deaths: [], told: {paranormal-investigator: true}}
    - day: {}
    - night: {}
      expect: {deaths: [], barred: {paranormal-investigator: [Ann, Gus]}}

- name: The Paranormal Investigator senses the target too
  seats: {Ann: werewolf, Bo: villager, Cy: villager, Di: villager, Ed: paranormal-investigator, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {paranormal-investigator: Ann}
      expect: {deaths: [], told: {paranormal-investigator: true}}

- name: The Paranormal Investigator senses nothing two seats away
  seats: {Ann: werewolf, Bo: villager, Cy: villager, Di: villager, Ed: paranormal-investigator, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {paranormal-investigator: Cy}
      expect: {deaths: [], told: {paranormal-investigator: false}}

- name: The Reactive Seer looks only after the village loses one of its own by day
  seats: {Ann: werewolf, Bo: reactive-seer, Cy: minion, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager, Ida: villager}
  play:
    - night: {werewolf: Di}
      expect: {deaths: [Di], barred: {reactive-seer: [Ann]}}
    - day: {eliminate: Cy}
      expect: {deaths: [Cy]}
    - night: {}
      expect: {deaths: [], barred: {reactive-seer: [Ann]}}
    - day: {eliminate: Ed}
      expect: {deaths: [Ed]}
    - night: {reactive-seer: Ann}
      expect: {deaths: [], told: {reactive-seer: true}}
    - day: {}
    - night: {}
      expect: {deaths: [], barred: {reactive-seer: [Ann]}}

- name: The Soothsayer compares two teams, once
  seats: {Ann: werewolf, Bo: soothsayer, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {soothsayer: [Ann, Cy]}
      expect: {deaths: [], told: {soothsayer: false}}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [soothsayer]}

- name: The Count puts a wolf exactly opposite on the left
  meets: [learn, seating]
  seats: {Ann: the-count, Bo: werewolf, Cy: villager, Di: villager, Ed: werewolf, Flo: villager, Gus: villager, Hal: werewolf}
  play:
    - night: {}
      expect: {deaths: [], told: {the-count: '2 left, 1 right'}}
    - day: {}
    - night: {}
      expect: {deaths: [], uncalled: [the-count]}

- name: The Wise Old Man sees the special villagers, and dies after day 2
  seats: {Ann: wolf-cub, Bo: wise-old-man, Cy: seer, Di: hunter, Ed: tanner, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {deaths: [], told: {wise-old-man: [Cy, Di]}}
    - day: {}
      expect: {deaths: []}
    - night: {}
      expect: {deaths: []}
    - day: {}
      expect: {deaths: [Bo]}

- name: The pack’s attack on the Wise Old Man gives the Seer a second check
  seats: {Ann: werewolf, Bo: wise-old-man, Cy: seer, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo, seer: [Di, Ann]}
      expect: {deaths: [Bo], told: {seer: [false, true]}}

- name: The Apprentice Seer waits while others die
  seats: {Ann: werewolf, Bo: seer, Cy: apprentice-seer, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Di}
    - day: {eliminate: Ed}
      expect: {roles: {Cy: apprentice-seer}}

- name: Gladys learns nothing from a death across the table
  seats: {Ann: werewolf, Bo: gladys, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Flo}
    - day: {}
    - night: {}
      expect: {hinted: No neighbor has just died}

- name: The Count is shown where the circle is cut
  seats: {Ann: the-count, Bo: werewolf, Cy: villager, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {}
      expect: {hinted: "1 wolf on their left, as far as Ed, and 0 on their right."}

- name: The moderator is told when the Seer’s answer is only a seeming
  seats: {Ann: wolf-man, Bo: seer, Cy: lycan, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {seer: Cy}
      expect: {hinted: Cy seems to be a wolf.}
    - day: {}
    - night: {seer: Ann}
      expect: {hinted: Ann does not seem to be a wolf.}

- name: An illusion fools the Seer, and no other wolf check
  seats: {Ann: werewolf, Bo: seer, Cy: one-eyed-seer, Di: illusion-artist, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {illusion-artist: Ann, seer: Ann, one-eyed-seer: Ann}
      expect: {told: {seer: false, one-eyed-seer: true}}

- name: An attack on anyone but the Wise Old Man earns the Seer nothing
  seats: {Ann: werewolf, Bo: seer, Cy: wise-old-man, Di: villager, Ed: villager, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Di}
      expect: {unhinted: Up to 2}
