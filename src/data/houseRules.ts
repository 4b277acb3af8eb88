import type { LabelKey } from './messages/en';

export interface RuleChoice<Value> {
  label: LabelKey;
  hint: LabelKey;
  /** `summary` stands alone, without the rule's label. */
  options: readonly { value: Value; label: LabelKey; summary: LabelKey }[];
}

function yesOrNo(
  rule: 'firstNightKill' | 'callDeadRoles' | 'guardSelf' | 'tannerEndsGame',
): RuleChoice<boolean> {
  return {
    label: `houseRule.${rule}`,
    hint: `houseRule.${rule}.hint`,
    options: [
      { value: true, label: 'houseRule.yes', summary: `houseRule.${rule}.on` },
      { value: false, label: 'houseRule.no', summary: `houseRule.${rule}.off` },
    ],
  };
}

export const HOUSE_RULE_CHOICES = {
  firstNightKill: yesOrNo('firstNightKill'),
  reveal: {
    label: 'houseRule.reveal',
    hint: 'houseRule.reveal.hint',
    options: [
      { value: 'role', label: 'houseRule.reveal.role', summary: 'houseRule.reveal.role.summary' },
      { value: 'team', label: 'houseRule.reveal.team', summary: 'houseRule.reveal.team.summary' },
      { value: 'none', label: 'houseRule.reveal.none', summary: 'houseRule.reveal.none.summary' },
    ],
  },
  callDeadRoles: yesOrNo('callDeadRoles'),
  witchUses: {
    label: 'houseRule.witchUses',
    hint: 'houseRule.witchUses.hint',
    options: [
      { value: 'one', label: 'houseRule.witchUses.one', summary: 'houseRule.witchUses.one.summary' },
      {
        value: 'one-each',
        label: 'houseRule.witchUses.one-each',
        summary: 'houseRule.witchUses.one-each.summary',
      },
    ],
  },
  guardSelf: yesOrNo('guardSelf'),
  tannerEndsGame: yesOrNo('tannerEndsGame'),
} as const;
