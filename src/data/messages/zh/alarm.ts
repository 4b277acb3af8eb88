export const alarm = {
  'alarm.day': '白天时间到',
  'alarm.night': '夜晚时间到',
  'alarm.defense': '辩护时间到',
  'alarm.channel': '计时器',
  'alarm.silentChannel': '计时器（静音）',
  'alarm.whenLocked': '锁屏时响铃',
  'alarm.whenLockedHint': '时间一到就发通知',
  'alarm.refused': '通知已关闭',
  'alarm.refusedHint': '请在手机设置里允许通知。应用内的计时器仍会响铃。',
  'alarm.exact': '准时响铃',
  'alarm.exactHint': '请在“闹钟和提醒”里允许 Duskcaller，否则安卓可能延迟响铃',
};
