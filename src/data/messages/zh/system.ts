export const system = {
  'system.languageTag': 'zh-Hans',
  'system.cameraPermission':
    'Duskcaller 需要使用相机来扫描卡牌、识别名牌和拍摄玩家头像。这些内容只保存在本机。',
  'system.otherTab': '已在其他标签页打开',
  'system.otherTabDetail': 'Duskcaller 同时只能在一个标签页里运行。关掉另一个，就能在这里继续。',
  'system.reload': '重新加载',
};
