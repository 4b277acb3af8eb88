import type { LabelKey } from './messages/en';

export interface RuleChoice<Value> {
  label: LabelKey;
  hint: LabelKey;
  /** `summary` stands alone, without the rule's label. */
  options: readonly { value: Value; label: LabelKey; summary: LabelKey }[];
}

function yesOrNo(
  rule: 'firstNightKill' | 'callDeadRoles' | 'guardSelf' | 'tannerEndsGame' | 'witchSeesVictim',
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

/** The numbers that are offered for `doubleUntil`. */
export const QUICK_PACES = [8, 12, 16, 24];

export const HOUSE_RULE_CHOICES = {
  firstNightKill: yesOrNo('firstNightKill'),
  voting: {
    label: 'houseRule.voting',
    hint: 'houseRule.voting.hint',
    options: [
      { value: 'majority', label: 'houseRule.voting.majority', summary: 'houseRule.voting.majority.summary' },
      {
        value: 'plurality',
        label: 'houseRule.voting.plurality',
        summary: 'houseRule.voting.plurality.summary',
      },
    ],
  },
  doubleUntil: {
    label: 'houseRule.doubleUntil',
    hint: 'houseRule.doubleUntil.hint',
    options: [
      { value: null, label: 'houseRule.doubleUntil.none', summary: 'houseRule.doubleUntil.none.summary' },
    ],
  },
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
  witchSeesVictim: yesOrNo('witchSeesVictim'),
  guardSelf: yesOrNo('guardSelf'),
  tannerEndsGame: yesOrNo('tannerEndsGame'),
} as const;
