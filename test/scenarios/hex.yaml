- name: The Outcast’s hex fells the Tough Guy at once, and has lapsed for the Hunter
  seats: {Ann: werewolf, Bo: outcast, Cy: tough-guy, Di: hunter, Ed: outsider-wolf, Flo: villager, Gus: villager, Hal: villager}
  play:
    - night: {werewolf: Bo}
    - day: {}
    - night: {werewolf: Cy, outsider-wolf: Di, hunter: Ed}
      expect: {deaths: [Cy, Di, Ed]}
