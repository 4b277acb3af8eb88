export const common = {
  'common.players': '{count}人',
  'common.cancel': '取消',
  'common.close': '关闭',
  'common.back': '返回',
  'common.done': '完成',
  'common.save': '保存',
  'common.delete': '删除',
  'common.discard': '放弃',
  'common.retry': '重试',
};
