export interface RuleChoice<Value> {
  label: string;
  hint: string;
  /** `summary` stands alone, without the rule's label. */
  options: readonly { value: Value; label: string; summary: string }[];
}

function yesOrNo(yes: string, no: string): RuleChoice<boolean>['options'] {
  return [
    { value: true, label: 'Yes', summary: yes },
    { value: false, label: 'No', summary: no },
  ];
}

export const HOUSE_RULE_WORDS = {
  firstNightKill: {
    label: 'Attacks on night 1',
    hint: 'When off, the pack only meets',
    options: yesOrNo('Attacks on night 1', 'No attacks on night 1'),
  },
  reveal: {
    label: 'A death reveals',
    hint: 'What you read out to the table',
    options: [
      { value: 'role', label: 'Role', summary: 'Deaths reveal the role' },
      { value: 'team', label: 'Team', summary: 'Deaths reveal the team' },
      { value: 'none', label: 'Nothing', summary: 'Deaths reveal nothing' },
    ],
  },
  callDeadRoles: {
    label: 'Call dead roles',
    hint: 'When off, roles known to be dead are skipped',
    options: yesOrNo('Dead roles are called', 'Dead roles are skipped'),
  },
  witchUses: {
    label: 'The Witch may',
    hint: 'Once a game',
    options: [
      { value: 'one', label: 'Save or kill', summary: 'Witch saves or kills' },
      { value: 'one-each', label: 'Save and kill', summary: 'Witch saves and kills' },
    ],
  },
  guardSelf: {
    label: 'Self-protection',
    hint: 'A protector may pick themselves',
    options: yesOrNo('Self-protection allowed', 'No self-protection'),
  },
  tannerEndsGame: {
    label: 'Tanner’s win ends the game',
    hint: 'When off, the others play on',
    options: yesOrNo('Tanner ends the game', 'Play on after the Tanner'),
  },
} as const;
