export const language = {
  'language.title': '语言',
  'language.app': '界面语言',
  'language.appHint': '用于你看的界面和提示',
  'language.likePhone': '跟随手机',
  'language.table': '主持语言',
  'language.tableHint': '用于玩家听到和看到的内容',
  'language.likeApp': '跟随界面',
};
