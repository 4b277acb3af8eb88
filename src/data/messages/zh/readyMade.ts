export const readyMade = {
  'readyMade.title': '现成板子',
  'readyMade.short': '现成板子',
  'readyMade.hint': '都会按人数和“我的牌盒”调整',
  'readyMade.tile': '{name}，{pitch}{reason}',
  'readyMade.needsSet': '需要卡包：{set}。',
  'readyMade.needsPlayers': '至少需要{players}人。',
  'readyMade.barredByBox': '需要{role}，但已被“我的牌盒”排除。',
  'readyMade.without': '已按“我的牌盒”去掉{cards}。',

  'readyMade.firstHowl.name': '初闻狼嚎',
  'readyMade.firstHowl.pitch': '狼人、预言家加村民：规则书里的入门配置。',
  'readyMade.firstHowl.reason': '适合第一局，一分钟就能教会。',

  'readyMade.nightWatch.name': '守夜之村',
  'readyMade.nightWatch.pitch': '这个村子会锁门，还会开枪还击。',
  'readyMade.nightWatch.reason': '适合第二局：能救人，主持起来也不难。',

  'readyMade.witchingHour.name': '午夜魔药',
  'readyMade.witchingHour.pitch': '柜里藏着一瓶药，狼崽的仇还没报。',
  'readyMade.witchingHour.reason': '适合喜欢天亮时惊呼一片的玩家。',

  'readyMade.lodge.name': '秘密结社',
  'readyMade.lodge.pitch': '几个人彼此心知肚明，却绝不能说破。',
  'readyMade.lodge.reason': '适合爱建立信任、盘逻辑的玩家。',

  'readyMade.lastLaugh.name': '笑到最后',
  'readyMade.lastLaugh.pitch': '有人正在拼命装狼。',
  'readyMade.lastLaugh.reason': '专治投票太草率。',

  'readyMade.thingInTheWoods.name': '林中有物',
  'readyMade.thingInTheWoods.pitch': '这一回，轮到狼害怕了。',
  'readyMade.thingInTheWoods.reason': '专治狼人太得意。',

  'readyMade.starCrossed.name': '生死相随',
  'readyMade.starCrossed.pitch': '在这个村子，没有人独自上路。',
  'readyMade.starCrossed.reason': '要的就是戏剧性：一轮投票，空出三把椅子。',

  'readyMade.falseWitness.name': '眼见为虚',
  'readyMade.falseWitness.pitch': '预言家从不说谎，但也会看走眼。',
  'readyMade.falseWitness.reason': '专治只会跟着预言家走。',

  'readyMade.badBlood.name': '血脉异变',
  'readyMade.badBlood.pitch': '每咬一口都有人改变，下口的也不例外。',
  'readyMade.badBlood.reason': '专治总相信昨天的金水。',

  'readyMade.succession.name': '王位之争',
  'readyMade.succession.pitch': '一顶王冠，一位传人，一个内奸。',
  'readyMade.succession.reason': '适合长局：预言家倒了也还有得打。',

  'readyMade.fangAndClaw.name': '尖牙利爪',
  'readyMade.fangAndClaw.pitch': '两群饿鬼，只有一个村子可分。',
  'readyMade.fangAndClaw.reason': '适合想打三方混战的大局。',

  'readyMade.orderInCourt.name': '对簿公堂',
  'readyMade.orderInCourt.pitch': '只要还有人没开口，就不算定案。',
  'readyMade.orderInCourt.reason': '适合能说的人：夜很短，吵得久。',

  'readyMade.powderKeg.name': '一点就炸',
  'readyMade.powderKeg.pitch': '挑邻座可要当心。',
  'readyMade.powderKeg.reason': '适合人多时间少：一走就是三个。',

  'readyMade.restlessDead.name': '阴魂不散',
  'readyMade.restlessDead.pitch': '墓地里的各位也有话要说。',
  'readyMade.restlessDead.reason': '适合出局了也不想干坐着的玩家。',

  'readyMade.smokeAndMirrors.name': '镜花水月',
  'readyMade.smokeAndMirrors.pitch': '看到的很多，却不知哪个是真。',
  'readyMade.smokeAndMirrors.reason': '适合爱烧脑的老手。',

  'readyMade.looksCanKill.name': '眼神杀',
  'readyMade.looksCanKill.pitch': '白天并不比黑夜安全。',
  'readyMade.looksCanKill.reason': '专治懒得互相观察。',
};
