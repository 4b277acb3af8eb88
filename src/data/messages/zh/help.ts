export const help = {
  'help.howTo': '怎么当法官',
  'help.gotIt': '知道了',
  'help.gameTitle': '游戏简介',
  'help.game':
    '玩家当中藏着几个狼人。狼人每晚袭击一人，大家每个白天投票放逐一人。你是法官，不参与游戏：你什么都知道，但什么都不能透露。',
  'help.dealTitle': '1. 发牌',
  'help.deal':
    '配好板子（这一局用哪些牌），点“快速开局”。背着大家按屏幕上的顺序叠好牌，从1号位开始，牌面朝下依次发一圈。',
  'help.nightTitle': '2. 夜晚',
  'help.night': '所有人闭眼。逐条念出台词，角色指谁就点谁，回答只用手势。',
  'help.spokenSample': '“这样的文字要念给大家听。”',
  'help.secretSample': '虚线框里的文字只给你看。',
  'help.dawnTitle': '3. 黎明',
  'help.dawn': '应用会算出谁出局。核对一遍，念出结果，再点确认。出局的人可以旁观，但不能说话。',
  'help.dayTitle': '4. 白天',
  'help.day':
    '开始计时，让大家讨论。被指控的人先简短辩护，然后举手表决：超过存活人数的一半即被放逐。结束白天，就再次入夜。',
  'help.endTitle': '5. 胜负',
  'help.end': '狼全部出局，好人获胜。狼的人数追平其余玩家，狼人获胜。有些角色另有目标，应用都会替你盯着。',
  'help.habitsTitle': '好习惯',
  'help.habits':
    '夜里保持走动，朝着场地中央说话。叫已出局的角色时，停顿要和在场时一样长。点错了就“撤销”，或从对局记录里回退。',
  'help.about': '关于',
  'help.emblem': '一只对月长嚎的狼',
  'help.privacyTitle': '一切只留在这部手机上',
  'help.privacy':
    '没有账号，没有广告，没有追踪。Duskcaller 不会把你的板子、对局、名字或照片发往任何地方，也会要求手机不把它们放进云备份。直接换机迁移时，它们仍可能被复制过去。',
  'help.privacyPeople': '玩家的名字和战绩会一直保留，直到你把此人移出名册。头像照片随所在的对局一起删除。',
  'help.privacyBackup':
    '只有你主动备份时才会生成文件，存在你选的文件夹里，勾选了才包含头像。如果那是网盘文件夹，文件也会传到网盘。“移出名册”和“删除全部数据”都影响不到它。',
  'help.unofficialTitle': '非官方辅助工具',
  'help.unofficial':
    'Duskcaller 是 Ultimate Werewolf 的非官方辅助工具，并非由该游戏的出版方制作，也未获其认可。卡牌需要自备。',
  'help.openLicenses': '开源许可',
  'help.appName': 'Duskcaller',
  'help.version': '版本 {version}',
  'help.licenses': '许可协议',
  'help.licensesHint': 'Duskcaller 用到的作品',
};
