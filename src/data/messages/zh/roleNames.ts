import type { Grammar } from '../language';

export const ROLE_NAMES: Grammar['roles'] = {
  'alpha-wolf': {
    name: '头狼',
    description: '随狼群行动。每局一次，在白天有狼死亡的当晚，可以不杀狼群的目标，而是把目标变成狼人。',
  },
  'apprentice-exposer': {
    name: '见习揭发者',
    description:
      '每局一次，夜里选一名玩家，天亮后公布其身份。如果选中的是狼，则什么都不公布，机会也随之用掉。',
  },
  'apprentice-illusionist': {
    name: '见习幻术师',
    description: '属于狼人阵营，但不是狼。被预言家查验后，预言家下一次得到的结果是假的。',
  },
  'apprentice-seer': {
    name: '见习预言家',
    description: '随时准备接班。预言家死亡后成为新的预言家，每晚查验一名玩家。',
  },
  assassin: { name: '刺客', description: '每个白天一次，可以和一位邻座对上眼神，将其杀死。' },
  'assassin-wolf': { name: '刺客狼', description: '随狼群行动。死亡时可以带走一位邻座。' },
  'aura-seer': {
    name: '灵气预言家',
    description: '每晚得知一名玩家有没有特殊身份。普通村民和普通狼人以外的都算。',
  },
  auracabra: {
    name: '噬灵兽',
    description:
      '每晚狩猎，人数比开局狼数少一，至少一人。其中有特殊身份的人会死亡。成为最后两人之一即独自获胜。',
  },
  beholder: { name: '旁观者', description: '首夜得知谁是预言家。' },
  'big-bad-wolf': {
    name: '大灰狼',
    description: '随狼群行动。只要这只狼活着，狼群每晚还可以杀死目标的一位邻座。',
  },
  'black-cat': {
    name: '黑猫',
    description: '死亡时，从害死自己的阵营里带走一人，并加入另一方。活到最后不算获胜。',
  },
  blighted: {
    name: '腐化者',
    description: '起初是好人。被狼群袭击不会死，而是变成一只单独行动的狼，每晚另外袭击一人。',
  },
  'blind-mary': {
    name: '盲眼玛丽',
    description: '死前没有阵营，死后加入凶手的敌对阵营，每晚从坟墓里杀死任意一人。活到最后不算获胜。',
  },
  'bloody-mary': {
    name: '血腥玛丽',
    description: '死后向害死她的阵营复仇，每晚带走其中一人。如果活到最后，则随好人获胜。',
  },
  bodyguard: { name: '守卫', description: '每晚守护一名玩家，使其天亮前不受伤害。不能连续两晚守同一人。' },
  bogeyman: {
    name: '夜魔',
    description: '狼人迟迟不能统一意见时，由夜魔选择目标。其他夜里行动的玩家全部死亡即获胜。',
  },
  chupacabra: {
    name: '卓柏卡布拉',
    description:
      '每晚袭击一人。场上有狼时只杀得死狼，之后谁都杀得死。成为唯一的幸存者即获胜；只要它活着，任何阵营都赢不了。',
  },
  copycat: {
    name: '模仿者',
    description: '首夜选一名玩家。此人白天死亡，模仿者就接过其身份和阵营；此人夜里死亡，模仿者也一起死亡。',
  },
  'count-dracula': {
    name: '德古拉伯爵',
    description: '每晚选一位新娘。他和三位新娘都活过完整的一天一夜，即独自获胜。',
  },
  'count-lycanthrope': {
    name: '狼族伯爵',
    description: '属于狼人阵营，但不是狼。首夜得知左右半圈各有几只狼，以及预言家在哪半圈。',
  },
  'cult-leader': {
    name: '教主',
    description: '每晚悄悄拉人入教，人数比开局狼数少一，至少一人。其他存活玩家全部入教即独自获胜。',
  },
  cupid: {
    name: '丘比特',
    description:
      '首夜让两名玩家成为情侣：一人死亡，另一人殉情。不同阵营的情侣，只有成为最后两名幸存者才算获胜。',
  },
  cursed: {
    name: '被诅咒者',
    description: '起初是好人。被狼群袭击不会死，而是变成狼，从下一晚起随狼群行动。',
  },
  cutthroat: { name: '亡命徒', description: '每局一次，可以在白天和一位邻座对上眼神，将其杀死。' },
  'den-mother': {
    name: '狼穴嬷嬷',
    description: '属于狼人阵营，但不是狼。每晚得知预言家是验到了狼、没验到，还是已经死亡。',
  },
  devotee: { name: '拜狼者', description: '属于狼人阵营，但不是狼。每晚认识一只新的狼，直到全部认完。' },
  'dire-wolf': {
    name: '恐狼',
    description: '随狼群行动。首夜选一个伙伴。伙伴死亡，恐狼也会死亡，反过来则不会。',
  },
  diseased: { name: '病人', description: '狼杀死这名玩家后会染病，下一晚无法杀人。' },
  doppelganger: {
    name: '化身幽灵',
    description: '首夜选一名玩家，此人死亡后，接过其身份和阵营。在那之前属于好人阵营。',
  },
  dreamwolf: {
    name: '贪睡狼',
    description:
      '狼群行动时还在睡觉的狼，狼群也不认识它。有别的狼死亡，或自己被狼群袭击（不会受伤）后，就彻底醒来。',
  },
  drunk: { name: '酒鬼', description: '起初算作村民。第三晚酒醒，得知自己的真实身份，任何阵营都有可能。' },
  'elusive-seer': { name: '隐世预言家', description: '首夜得知哪些人是普通村民。' },
  empath: { name: '感应者', description: '每晚感应预言家的邻座里有没有狼。' },
  'evil-empath': {
    name: '邪恶感应者',
    description: '属于狼人阵营，但不是狼。每晚感应预言家的邻座里有没有狼。',
  },
  'exploding-wolf': { name: '爆炸狼', description: '随狼群行动。死亡时，左右两位邻座也会死亡。' },
  exposer: { name: '揭发者', description: '每局一次，夜里选一名玩家，天亮后向所有人公布其身份。' },
  'eye-of-the-seer': {
    name: '预言家之眼',
    description: '预言家的眼力全靠这名玩家。此人死亡后，预言家验谁都不是狼。',
  },
  'fang-face': {
    name: '獠牙狼',
    description: '首夜和狼群互认，之后就睡去。只有成为最后一只存活的狼，才会醒来袭击。',
  },
  'father-time': {
    name: '时间老人',
    description: '就盼着大家犹豫不决。白天的计时走完三次即获胜，对局继续。',
  },
  flipper: {
    name: '墙头草',
    description: '首夜选择好人或狼人阵营。必须死亡才能随该阵营获胜，活到最后一律判负。',
  },
  'frankensteins-monster': {
    name: '科学怪人',
    description: '每有一个特殊身份死亡，就获得其技能。始终属于好人阵营。',
  },
  'fruit-brute': {
    name: '素食狼',
    description: '随狼群行动，却不爱吃肉。成为最后一只存活的狼时，无法杀人。',
  },
  furry: { name: '毛绒狼', description: '随狼群行动。如果还没投过票，白天的计时就走完了，则必须投“留下”。' },
  gemini: { name: '双子', one: '一名双子', description: '双胞胎之一。两人首夜互认，知道彼此可以信任。' },
  ghost: {
    name: '鬼魂',
    description: '首夜死亡，之后每天给大家一个字母当线索。不能拼名字，也不能给名字的首字母。',
  },
  gladys: {
    name: '格拉迪丝',
    description: '邻座死亡后的那一晚，得知她现在的两位邻座里，当晚有没有人睁过眼。',
  },
  'grave-robber': {
    name: '盗墓贼',
    description: '可以逃过一次死亡：选另一名玩家替死，自己以其身份和阵营继续游戏。',
  },
  hoodlum: { name: '混混', description: '首夜盯上与狼数相同的玩家。比这些人都活得久即获胜，对局继续。' },
  hunter: { name: '猎人', description: '无论白天还是夜里，死亡时都可以开最后一枪，带走任意一名玩家。' },
  'hunter-wolf': { name: '猎人狼', description: '随狼群行动。死亡时可以开最后一枪，带走任意一名玩家。' },
  huntress: { name: '女猎手', description: '每局一次，可以在夜里杀死任意一名玩家。' },
  illuminati: { name: '光明会士', description: '首夜得知所有人的身份。成为最后三名幸存者之一即获胜。' },
  'illusion-artist': {
    name: '易容师',
    description: '属于狼人阵营，但不是狼。每晚给一名玩家易容：预言家当晚查验此人，得到的结果是假的。',
  },
  illusionist: {
    name: '幻术师',
    description: '属于狼人阵营，但不是狼。被预言家查验后，预言家之后得到的结果全是假的。',
  },
  infected: {
    name: '感染者',
    description: '属于好人阵营，但只要这名玩家活着，好人就赢不了。狼杀死此人后会染病，下一晚无法杀人。',
  },
  influencer: { name: '意见领袖', description: '给每次表决额外加一票：活着时加给“放逐”，死后加给“留下”。' },
  innocent: {
    name: '无辜者',
    description: '这名玩家死后的下一个白天，大家必须不断放逐，直到放逐了狼人阵营的人。',
  },
  insomniac: {
    name: '失眠者',
    description: '睡不着，只好听动静。每晚得知是否至少有一位邻座睁过眼，但不知道是哪一位。',
  },
  investigator: {
    name: '侦探',
    description: '首夜选座位相连的三名玩家。其中有狼就加入好人阵营，否则加入狼人阵营。',
  },
  'kamikaze-wolf': {
    name: '敢死狼',
    description: '随狼群行动。被预言家查验时，两人同归于尽，除非这是最后一只存活的狼。',
  },
  leprechaun: { name: '小矮妖', description: '每晚得知狼群的目标，并可以把袭击转到目标的一位邻座身上。' },
  'lone-wolf': {
    name: '孤狼',
    description: '随狼群行动，但不随狼群获胜。必须熬到别的狼都死光，再拿下村子，才独自获胜。',
  },
  lycan: { name: '狼裔', description: '祖上有狼的血统，却是地道的好人。预言家验出来是狼，其实不是。' },
  'mad-bomber': { name: '炸弹狂', description: '走也要走得惊天动地。死亡时，左右两位邻座也会死亡。' },
  'mad-destroyer': {
    name: '破坏狂',
    description: '死亡时选择左边或右边，带走那一侧最近的几名玩家，人数比存活的狼少一。',
  },
  magician: {
    name: '魔术师',
    description: '有五个戏法：查验、守护、救人、击杀和禁言。每晚可以用一个，每个只能用一次。',
  },
  magistrate: { name: '治安官', description: '每局一次，可以在翻牌前推翻表决结果，自己受审时也可以。' },
  'mama-wolf': { name: '狼妈妈', description: '随狼群行动。首夜选一名玩家，此人在预言家眼里永远是狼。' },
  martyr: { name: '殉道者', description: '有人被投票放逐时，可以在翻牌前挺身而出，替其而死。' },
  mason: {
    name: '共济会员',
    one: '一名共济会员',
    description: '共济会员首夜互认。共济会是个秘密：谁要是提起，哪怕只是暗示，当晚就会死亡。',
  },
  'master-tanner': {
    name: '皮匠大师',
    description: '想出局，但不能太早。撑过的天数比开局狼数多一天之后再被杀，即获胜，对局继续。',
  },
  matchmaker: {
    name: '红娘',
    description:
      '每晚把与开局狼数相同的玩家连在一起。下一晚结束前其中一人死亡，则全部死亡。成为最后两人之一即获胜。',
  },
  mayor: { name: '村长', description: '这名玩家的一票，暗中算作两票。' },
  mentalist: { name: '读心师', description: '每晚选两名玩家，得知两人是不是同一阵营。' },
  minion: { name: '爪牙', description: '属于狼人阵营，但不是狼。首夜得知谁是狼，从不参与袭击。' },
  mortician: { name: '入殓师', description: '每晚可以杀死一名玩家。杀死一只狼后就永远收手。' },
  'mountain-wolf': {
    name: '山地狼',
    description: '随狼群行动。首夜选几名玩家，人数比开局狼数少一，至少一人。随后得知预言家在不在其中。',
  },
  mummer: {
    name: '哑剧演员',
    description: '属于狼人阵营，但不是狼。每晚选一名玩家，此人第二天必须跟着哑剧演员投票。',
  },
  'mystery-wolf': {
    name: '迷雾狼',
    description: '随狼群行动。第二晚和第三晚各选一名玩家，被选中的人在预言家眼里永远是狼。',
  },
  'mystic-seer': { name: '通灵预言家', description: '每晚得知一名玩家的具体身份。' },
  'mystic-wolf': { name: '通灵狼', description: '随狼群行动。每晚再单独睁眼，得知一名玩家的具体身份。' },
  necromancer: {
    name: '亡灵法师',
    description: '每晚把两名玩家的命连在一起。天亮前一人死亡，另一人也会死亡。',
  },
  nosferatu: {
    name: '诺斯费拉图',
    description:
      '每晚咬人，人数比开局狼数少一，至少一人。第二天只要有人被指控两次，被咬的人就会死亡。成为最后两人之一即获胜。',
  },
  nostradamus: { name: '诺查丹玛斯', description: '首夜预言哪个阵营会赢。只要说中，无论死活都获胜。' },
  'old-man': { name: '老爷爷', description: '来日无多。夜晚的次数一超过存活的狼数，他就在睡梦中死去。' },
  'old-woman': {
    name: '老婆婆',
    description: '每晚把另一名玩家打发出村一天。此人当天不能发言或投票，也不会被杀。',
  },
  'one-eyed-seer': {
    name: '独眼预言家',
    description: '每晚查验一名玩家是不是狼。验到狼以后，要等那名玩家死亡才能再验别人。',
  },
  oracle: { name: '神谕者', description: '每局一次，在夜里得知一名玩家的具体身份。' },
  'oracle-wolf': {
    name: '神谕狼',
    description: '随狼群行动。有狼死亡后的那一晚，单独睁眼，得知一名玩家的具体身份。',
  },
  outcast: { name: '流亡者', description: '这名玩家死亡后，好人的技能在下一晚全部失效。' },
  'outsider-wolf': {
    name: '外来狼',
    description: '从不和狼群碰面的狼。每晚单独睁眼，另外袭击一人，甚至可能杀到别的狼。',
  },
  pacifist: { name: '和平主义者', description: '不愿手上沾血，每次都必须投“留下”。' },
  'paranormal-investigator': {
    name: '灵异侦探',
    description: '每局一次，夜里选一名玩家，得知此人和左右邻座里有没有狼，但不知道是哪一个。',
  },
  'pet-wolf': {
    name: '宠物狼',
    description: '随狼群行动。首夜认一个主人。宠物狼死亡，主人也会死亡，反过来则不会。',
  },
  'prairie-wolf': { name: '草原狼', description: '随狼群行动。首夜选一名玩家，得知此人是不是预言家。' },
  priest: {
    name: '牧师',
    description: '每局一次，在夜里祝福另一名玩家。祝福能挡下此人遭到的下一次击杀，牧师死后依然有效。',
  },
  prince: { name: '王子', description: '第一次被投票放逐时，翻牌免死。到了夜里，头衔可保不了他。' },
  'professor-impatience': {
    name: '急性子教授',
    description: '这名玩家死亡后，节奏永久加快：每天放逐两人，狼群每晚袭击两人。',
  },
  'reactive-seer': {
    name: '后觉预言家',
    description: '白天有好人阵营的人死亡时，当晚可以查验一名玩家是不是狼。',
  },
  reanimator: {
    name: '还魂师',
    description: '属于狼人阵营，但不是狼。每局一次，可以用自己的命换回一名刚死的玩家，并转入好人阵营。',
  },
  'red-wolf': {
    name: '红狼',
    one: '一名红狼',
    description: '敌对的另一群狼，每晚自行袭击一人。别的狼全部死亡，且红狼人数追平其余玩家时，红狼获胜。',
  },
  revealer: { name: '猎魔人', description: '每晚可以挑战一名玩家。对方是狼，对方死亡；否则猎魔人自己死亡。' },
  reviler: {
    name: '恶咒师',
    description:
      '属于狼人阵营，但不是狼。每晚可以诅咒一名玩家。对方是有特殊身份的好人，对方死亡；否则恶咒师自己死亡。',
  },
  robber: { name: '强盗', description: '首夜抢走另一名玩家的身份和阵营。被抢的人成为没有技能的好人。' },
  sasquatch: { name: '大脚怪', description: '起初是好人。第一次出现白天无人出局时，变成狼并加入狼群。' },
  savant: {
    name: '博学者',
    description:
      '首夜得知所有人的身份。每晚可以杀死普通村民，人数比开局狼数少二。活到对局结束或最后三人即获胜。',
  },
  seer: { name: '预言家', description: '每晚查验一名玩家，得知此人是不是狼。' },
  sheepdog: {
    name: '牧羊犬',
    description: '催着羊群往前走。如果还没投过票，白天的计时就走完了，则必须投“放逐”。',
  },
  soothsayer: { name: '占卜师', description: '首夜选两名玩家，得知两人是不是同一阵营。' },
  'sorcerer-wolf': {
    name: '巫师狼',
    description: '随狼群行动。在有狼死亡之前，每晚还会单独睁眼，查验一名玩家是不是预言家。',
  },
  sorceress: {
    name: '魔女',
    description: '属于狼人阵营，但不是狼，也不知道谁是狼。每晚查验一名玩家是不是预言家。',
  },
  spawn: { name: '狼种', description: '属于狼人阵营，但暂时还不是狼。最后一只狼死亡时变成狼，继续袭击。' },
  spellcaster: {
    name: '禁言长老',
    description: '每晚禁言一名玩家，此人第二天不能发言、指控或投票。整局不能重复选同一人。',
  },
  spoiler: { name: '搅局者', description: '只要活着就行。对局结束时还活着，就抢走其他所有人的胜利。' },
  spy: { name: '间谍', description: '属于狼人阵营，但不是狼。每晚得知预言家查验了谁。' },
  'starving-wolf': {
    name: '饿狼',
    description: '随狼群行动。如果白天无人被放逐，当晚还可以杀死狼群目标的一位邻座。',
  },
  tanner: { name: '皮匠', description: '一心想出局，只有被杀才能获胜，白天夜里都算。' },
  'teenage-werewolf': {
    name: '少年狼人',
    description: '随狼群行动。每个白天都必须说出“狼”或“狼人”，否则天黑前死亡。',
  },
  'the-blob': {
    name: '黏液怪',
    description:
      '沿着座位蔓延，每晚吞没玩家，人数比开局狼数少一，至少一人。被吞没的人照常游戏。其他存活玩家全被吞没即独自获胜。',
  },
  'the-cloak': {
    name: '斗篷客',
    description: '属于狼人阵营，但不是狼。只要斗篷客活着，邻座的狼或狼裔在预言家眼里就不是狼。',
  },
  'the-count': { name: '伯爵', description: '首夜得知自己的左半圈有几只狼，右半圈有几只狼。' },
  'the-mummy': { name: '木乃伊', description: '每晚催眠一名没选过的玩家，此人第二天必须跟着木乃伊投票。' },
  'the-thing': { name: '怪手', description: '每晚可以伸手碰一下一位邻座，对方就知道怪手坐在自己旁边。' },
  'time-bandit': {
    name: '时间大盗',
    description:
      '如果白天被杀，之后每个白天只有一分钟；如果夜里被杀，狼此后只有五秒钟选目标。死后加入没有害自己的那一方。',
  },
  'tough-girl': {
    name: '铁娘子',
    description: '被狼袭击后，能撑到下一晚。如果天亮时只剩她和一只狼，好人获胜。',
  },
  'tough-guy': { name: '硬汉', description: '被狼袭击后，还能再撑一天，到下一晚才死亡。' },
  troublemaker: { name: '捣蛋鬼', description: '每局一次，在夜里煽风点火，让第二天可以放逐两名玩家。' },
  vampire: {
    name: '吸血鬼',
    one: '一名吸血鬼',
    description:
      '吸血鬼自成一个阵营，不会被狼杀死。每晚咬一名玩家，第二天只要有人被指控两次，被咬的人就会死亡。',
  },
  vanillacabra: {
    name: '噬凡兽',
    description:
      '每晚狩猎，人数比开局狼数少一，至少一人。其中的普通村民和普通狼人会死亡。比这两种人都活得久即获胜。',
  },
  'village-idiot': { name: '傻瓜', description: '最爱看热闹，每次都必须投“放逐”。' },
  villager: {
    name: '村民',
    one: '一名村民',
    description: '没有技能，只有发言和投票。帮好人找出所有的狼即获胜。',
  },
  'virginia-woolf': {
    name: '伍尔夫',
    description: '首夜选一名玩家。如果她早早死亡，此人也会死亡。开局有几只狼，牵连就持续几天。',
  },
  warlock: {
    name: '术士',
    description: '夜里得知谁即将死亡。每局一次，可以救下其中一人，并指定另一名玩家替死。',
  },
  werewolf: {
    name: '狼人',
    one: '一名狼人',
    description: '每晚和狼群一起睁眼，选择袭击目标。狼的人数追平其余玩家，狼人即获胜。',
  },
  'wise-old-man': {
    name: '老智者',
    description: '首夜得知哪些好人有特殊身份。第二个白天结束时死亡。如果他被狼群袭击，预言家可以多验一次。',
  },
  witch: {
    name: '女巫',
    description: '夜里得知谁即将死亡。她的药可以救下其中一人，或毒死另一个人，用掉就没有了。',
  },
  'wolf-cub': { name: '狼崽', description: '随狼群行动。狼崽死亡后，狼群下一晚袭击两人。' },
  'wolf-man': { name: '人面狼', description: '随狼群行动，但预言家验出来不是狼。' },
  wolverine: {
    name: '钢爪狼',
    description: '随狼群行动。如果没有别的狼离目标更近，所有人都会听到钢爪的刮擦声。',
  },
  zombie: {
    name: '僵尸',
    description:
      '每晚咬一名没咬过的玩家，此人照常游戏，但再也不能投票。活到其他存活玩家全被咬过，即独自获胜。',
  },
};
