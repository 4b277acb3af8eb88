export const roles = {
  'alphaWolf.call': '如果今天白天有狼出局，你可以指向狼群的目标，把那个人变成狼。',
  'alphaWolf.hint': '点选目标即可转化。也可以不用。',
  'alphaWolf.bite.spent': '转化已用掉。',
  'alphaWolf.bite.used': '{actor}已用掉{role}的转化。',
  'alphaWolf.idle': '今天白天没有狼死亡。',
  'alphaWolf.turn': '转化',
  'alphaWolf.notVictim': '{player}不是狼群的目标。',

  'assassin.onceADay': '每天限一次。',

  'assassinWolf.ask': '请安静。{actor}，你可以带走一位邻座，请指出来。',
  'log.assassinWolf.tookDown': '{role}{actor}带走了{target}。',

  'auraSeer.call': '请指一名玩家，我会告诉你此人有没有特殊身份。',
  'auraSeer.hint': '指谁点谁。拇指向上表示有特殊身份。',

  'auracabra.call': '请指出你的猎物。',
  'auracabra.hint': '指到的人都点上。只有特殊身份会死亡。',

  'beholder.call': '我指的这位就是预言家。',
  'beholder.hint': '指清楚，站在原地别动。',

  'bigBadWolf.reminder': '{actor}（{role}）在场，狼群可以追加第一个目标的一位邻座。',
  'bigBadWolf.signs': '如果我招手，你们可以再选目标的一位邻座。',

  'blackCat.ask': '请安静。{actor}，哪个阵营让你出局，就请指出那个阵营的一个人。',
  'blackCat.blame': '{team, select, werewolf {是狼人阵营干的。} other {是好人阵营干的。}}',
  'log.blackCat.jinxed': '{role}{actor}给{target}带来了厄运。',

  'blighted.call': '如果狼群已经把你变成了狼，请指出你要袭击的玩家。',
  'blighted.idle': '还没有变狼。',

  'blindMary.call': '如果你已经出局，请指出你要纠缠的玩家。',

  'bloodyMary.call': '如果你已经出局，请从害你的阵营里指出一个人。',
  'bloodyMary.signs': '我拇指向上，表示是狼人干的；拇指向下，表示是好人干的。',
  'log.bloodyMary.won': '{actor}和好人一起活到了最后。',

  'bodyguard.call': '今晚你要守护谁？请指出来。',
  'bodyguard.hint': '指谁点谁。不能连续两晚守同一人。',

  'bogeyman.call': '万一狼群没来得及选，你要袭击谁？请指出来。',
  'bogeyman.hint': '指谁点谁。只在狼群没选人时生效。',
  'bogeyman.reminder': '如果狼群太慢，就点“未选择”，改由{actor}（{role}）来选。',
  'log.bogeyman.setPackOn': '{role}{actor}把迟疑的狼群引向了{target}。',
  'log.bogeyman.won': '黑夜只属于{actor}一个人了。',

  'chupacabra.call': '请指出你的猎物。',
  'chupacabra.hint': '指谁点谁。场上还有狼时，只有狼会死亡。',

  'copycat.call': '请指出你要模仿的玩家。',
  'log.copycat.followed': '{role}{actor}跟着{target}一起去了。',

  'countDracula.call': '请指出你的下一位新娘。',
  'log.countDracula.courted': '{role}{actor}向{targets}求了婚。',
  'log.countDracula.won': '{actor}让三位新娘活过了一天一夜。',

  'countLycanthrope.call': '我会告诉你左右半圈各有几只狼，再朝预言家所在的半圈挥手。',
  'countLycanthrope.hint': '先指出两个半圈的分界，再给两个手势。',

  'cultLeader.call': '请指出今晚你要拉入教团的人。',
  'cultLeader.hint': '指到的人都点上。不通知入教的人。',
  'log.cultLeader.recruited': '{role}{actor}拉{targets}入了教。',
  'log.cultLeader.won': '{actor}把所有人都拉进了教团。',

  'cupid.call': '请指出两名玩家，让两人成为情侣。',
  'cupid.hint': '两人都点上。丘比特可以选自己。',
  'cupid.lovers': '情侣',
  'cupid.lovers.lead': '现在被我拍到肩膀的两个人，就是情侣。',
  'cupid.lovers.call': '请互相确认。你们当中一人出局，另一人也会跟着出局。',
  'cupid.lovers.hint': '绕场走一整圈，拍两位情侣的肩膀。',
  'log.cupid.paired': '{role}{actor}让{targets}成了情侣。',

  'cursed.call': '我会告诉你，你有没有变成狼。',
  'cursed.signs': '拇指向下，表示还没有；拇指向上，表示你今后和狼群一起睁眼。',
  'cursed.hint': '拇指向上表示今后随狼群睁眼。',

  'cutthroat.kill.spent': '击杀已用掉。',
  'cutthroat.kill.used': '{actor}已用掉{role}的击杀。',

  'denMother.call': '我会告诉你，预言家今晚有没有验到狼。',
  'denMother.signs': '拇指向上是有，向下是没有；双臂交叉，表示预言家已经出局。',
  'denMother.hint': '验到狼，拇指向上；没验到，向下；预言家已死，双臂交叉。',

  'devotee.call': '我会指出一只你还没见过的狼。',
  'devotee.hint': '指哪只狼，由应用决定。',

  'direWolf.call': '请指出你的伙伴。伙伴一旦出局，你也会出局。',
  'log.direWolf.chose': '{role}{actor}选了{targets}做伙伴。',

  'doppelganger.call': '请指一名玩家。此人出局后，你将接过其身份。',

  'dreamwolf.reminder': '{actor}（{role}）现在随狼群行动。如果没睁眼，就去拍肩膀。',
  'dreamwolf.signs': '如果我拍了哪个闭着眼的人，那只狼就睁眼加入你们。',
  'log.dreamwolf.woke': '这一下只是吵醒了贪睡狼，狼群从此多了一员。',

  'drunk.call': '你的酒醒了。请看，这才是你的真实身份。',
  'drunk.hint': '出示事先留出的那张牌。',

  'elusiveSeer.call': '我会指出所有普通村民。',
  'elusiveSeer.hint': '逐个指出来。',

  'empath.call': '我会告诉你，预言家旁边有没有狼。',
  'empath.hint': '拇指向上表示有。',

  'exposer.call': '天亮后，要我公布某个人的身份吗？要的话，请指出来。',
  'exposer.exposure.spent': '揭发机会已用掉。',
  'exposer.exposure.used': '{actor}已用掉{role}的揭发机会。',
  'log.exposer.chose': '{role}{actor}决定揭发{targets}。',

  'log.eyeOfTheSeer.gone': '没有了{role}{actor}，预言家再也验不出狼。',

  'fangFace.reminder': '{actor}（{role}）是最后一只狼。如果没睁眼，就去拍肩膀。',

  'fatherTime.reminder': '{actor}（{role}）在本局中，白天必须计时：请开启讨论计时。',
  'log.fatherTime.won': '{actor}等到了白天的计时第三次走完。',

  'flipper.call': '你要站哪一边？请用拇指告诉我。',
  'flipper.hint': '点选对方选的阵营。',

  'log.fruitBrute.alone': '素食狼落单时不杀人。',

  'furry.reminder': '计时已走完，{actor}（{role}）必须投“留下”。',

  'gemini.hint': '留点时间让两人互认。',

  'ghost.reminder': '{actor}（{role}）今天可以给大家一个字母，不能是名字或其首字母。记得去问。',
  'log.ghost.died': '{role}{actor}本就不属于人间。',

  'gladys.call': '如果你刚失去一位邻座，我会告诉你，今晚你的邻座有没有人睁过眼。',
  'gladys.hint': '拇指向上表示有。',
  'gladys.idle': '没有邻座刚刚死亡，不要给手势。',

  'graveRobber.ask': '{actor}，请指出代替你的玩家。',
  'graveRobber.hint': '{actor}（{role}）即将死亡。让其另指一人；如果是夜里，先拍肩膀。',
  'graveRobber.guide': '{role}即将死亡。让其另指一人；如果是夜里，先拍肩膀。',
  'graveRobber.escape.spent': '脱身机会已用掉。',
  'graveRobber.escape.used': '{actor}已用掉{role}的脱身机会。',
  'log.graveRobber.escaped': '盗墓贼让{target}替自己进了坟墓。',
  'log.graveRobber.robbed': '{role}{actor}顶替了{target}的身份。',

  'hoodlum.call': '请指出你要盯上的人，有几只狼就指几个。',
  'hoodlum.hint': '指到的人都点上，不够就继续招手。',
  'log.hoodlum.won': '{actor}熬走了盯上的每一个人。',

  'hunter.ask': '请安静。{actor}，你可以带走一名玩家，请指出来。',

  'huntress.call': '今晚你要开枪吗？要的话，请指出目标。',
  'huntress.shot.spent': '子弹已用掉。',
  'huntress.shot.used': '{actor}已用掉{role}的子弹。',

  'illusionArtist.call': '请指一名玩家。今晚预言家查验此人，会得到相反的结果。',
  'log.illusionArtist.veiled': '{role}{actor}给{targets}易了容。',

  'log.infected.won': '{role}{actor}活了下来，瘟疫蔓延开了。',

  'influencer.eliminates': '{actor}（{role}）给“放逐”加一票。如果你是心算，记得加上。平票则无人出局。',
  'influencer.spares': '{actor}（{role}）给“留下”加一票。如果你是心算，记得加上。平票则无人出局。',

  'log.innocent.gone': '失去{role}{actor}后，大家得连续投票一天，直到狼人阵营有人出局。',

  'insomniac.call': '我会告诉你，今晚你的邻座有没有人睁过眼。',
  'insomniac.hint': '拇指向上表示有。',

  'investigator.call': '请指出座位相连的三名玩家。',
  'investigator.signs': '我拇指向上，表示其中有狼，你加入好人；拇指向下，你加入狼人。',
  'investigator.hint': '三人都点上。拇指向上：加入好人。向下：加入狼人。',
  'investigator.inARow': '三人的座位必须相连，请一个挨一个地选。',

  'log.kamikazeWolf.struck': '{role}{actor}察觉自己被查验，扑向了{target}。',
  'log.kamikazeWolf.fell': '{role}{actor}和{target}同归于尽。',

  'leprechaun.call': '如果狼群有目标，我会指给你看。想把狼引到旁边，就请指出那位邻座。',
  'leprechaun.divert': '引开',
  'log.leprechaun.diverted': '{role}{actor}把狼人从{other}那里引向了{target}。',

  'log.loneWolf.won': '{actor}是最后一只狼，再也投不出去了。',

  'madDestroyer.ask': '请安静。{actor}，请指向你的左边或右边，那一边可能有人要跟你一起走。',
  'madDestroyer.hint': '{actor}（{role}）带走的人数比场上的狼少一。点选所指的方向。',
  'madDestroyer.guide': '{role}带走的人数比场上的狼少一。点选所指的方向。',
  'log.madDestroyer.destroyed': '{role}{actor}毁灭了{target}。',

  'magician.call': '请用手指比数字：一查验，二守护，三救人，四变没，五禁言。然后指出目标。',
  'magician.signs': '每种只能用一次，不用就摇头。我拇指向上，表示是狼。',
  'magician.hint': '先点戏法，再点玩家。每种限一次。要救人时，指出谁遇袭。',
  'magician.check.spent': '查验戏法已用掉。',
  'magician.check.used': '{actor}已用掉{role}的查验戏法。',
  'magician.guard.spent': '守护戏法已用掉。',
  'magician.guard.used': '{actor}已用掉{role}的守护戏法。',
  'magician.save.spent': '救人戏法已用掉。',
  'magician.save.used': '{actor}已用掉{role}的救人戏法。',
  'magician.kill.spent': '击杀戏法已用掉。',
  'magician.kill.used': '{actor}已用掉{role}的击杀戏法。',
  'magician.silence.spent': '禁言戏法已用掉。',
  'magician.silence.used': '{actor}已用掉{role}的禁言戏法。',
  'log.magician.vanished': '{role}{actor}把{target}变没了。',

  'magistrate.hint': '{actor}（{role}）可以推翻这次投票。稍等片刻，看是否表态。',
  'magistrate.guide': '{role}可以推翻这次投票。稍等片刻，看是否表态。',
  'magistrate.overturn': '推翻结果',
  'magistrate.pass': '维持结果',
  'magistrate.ruling.spent': '改判机会已用掉。',
  'magistrate.ruling.used': '{actor}已用掉{role}的改判机会。',
  'log.magistrate.overturned': '{role}{actor}推翻了投票结果。',

  'mamaWolf.call': '请指一名玩家，预言家会把此人错验成狼。',

  'martyr.hint': '{actor}（{role}）可以替死。翻牌前稍等片刻。',
  'martyr.guide': '{role}可以替死。翻牌前稍等片刻。',
  'martyr.volunteer': '挺身而出',
  'martyr.pass': '无人表态',
  'martyr.sacrifice.spent': '替死机会已用掉。',
  'martyr.sacrifice.used': '{actor}已用掉{role}的替死机会。',
  'log.martyr.steppedForward': '{role}{actor}挺身而出。',
  'log.martyr.died': '{actor}代替{target}出局了。',

  'mason.hint': '留点时间互认。从现在起，谁提到共济会，当晚就会死亡。',
  'mason.signs': '所有人请听好：谁提起共济会，第二天天亮前就会出局。',
  'mason.mentioned': '提到共济会',
  'log.mason.mentioned': '{player}提到了共济会，注定活不过当晚。',
  'log.mason.spokeOf': '{target}为提起共济会付出了代价。',

  'log.masterTanner.won': '{actor}撑够了天数，然后如愿出局。',

  'matchmaker.call': '请指出你要用红线系在一起的人。',
  'matchmaker.hint': '指到的人都点上。红线持续到明晚结束。',
  'log.matchmaker.tied': '{role}{actor}用红线把{targets}系在了一起。',

  'mayor.reminder': '{actor}（{role}）的一票暗中算两票。如果你是心算，记得给那一方加上。平票则无人出局。',

  'mentalist.call': '请指出两名玩家，我会告诉你两人是不是同一阵营。',

  'minion.call': '我会指出你要效力的狼。',
  'minion.hint': '逐个指出来。',
  'minion.signs': '我现在指的这位，是你们的帮手。',
  'minion.reminder': '{actor}（{role}）为狼群效力。请指给狼人看。',

  'mortician.call': '今晚你要让谁出局吗？要的话，请指出来。',
  'mortician.idle': '已经埋葬了一只狼，就此收手。',
  'log.mortician.buried': '{role}{actor}埋葬了{target}。',

  'mountainWolf.call': '请指出你怀疑的人，我会告诉你预言家在不在其中。',
  'mountainWolf.hint': '指到的人都点上，再给一个总的答案。',

  'mummer.call': '请指出明天必须跟你投票的玩家。被我拍到肩膀的人请睁眼，看清你要跟谁的票。',

  'mysteryWolf.call': '请指一名玩家，预言家会把此人错验成狼。',

  'mysticSeer.call': '你想看谁的身份？请指出来。',

  'necromancer.call': '请指出两名玩家。天亮前一人出局，另一人也会出局。',
  'necromancer.hint': '两人都点上。',
  'log.necromancer.bound': '{role}{actor}把{targets}的命连在了一起。',

  'nosferatu.call': '请指出你要咬的玩家。',

  'nostradamus.call': '哪一方会赢？请用拇指告诉我。',
  'nostradamus.hint': '按拇指的方向点选阵营。',
  'log.nostradamus.won': '{actor}早就料到了。',
  'log.nostradamus.foretold':
    '{role}{actor}预言{team, select, village {好人} werewolf {狼人} other {吸血鬼}}会获胜。',

  'log.oldMan.died': '{role}{actor}寿终正寝了。',

  'oldWoman.call': '请指出明天必须离村一天的玩家。',
  'log.oldWoman.sentAway': '{role}{actor}把{targets}打发出了村。',

  'oneEyedSeer.call': '你的独眼要看向谁？请指出来。',
  'oneEyedSeer.idle': '只要{players}还活着，就不给结果。',

  'oracle.call': '今晚你要用神谕看一个人的身份吗？要的话，请指出来。',
  'oracle.hint': '指谁点谁，再用屏幕出示那张牌。也可以不用。',
  'oracle.vision.spent': '神谕已用掉。',
  'oracle.vision.used': '{actor}已用掉{role}的神谕。',

  'oracleWolf.call': '如果刚有狼出局，你想看谁的身份？请指出来。',
  'oracleWolf.idle': '没有狼刚刚死亡。',

  'log.outcast.gone': '失去{role}{actor}后，好人的技能在下一夜全部失效。',

  'outsiderWolf.call': '请指出你自己要袭击的玩家。',

  'pacifist.reminder': '{actor}（{role}）必须投“留下”。',

  'paranormalInvestigator.call': '今晚你要调查吗？要的话请指一个人，我会告诉你此人和左右邻座里有没有狼。',
  'paranormalInvestigator.hint': '点中间那名玩家。拇指向上表示三人中有狼。也可以不用。',
  'paranormalInvestigator.investigation.spent': '调查机会已用掉。',
  'paranormalInvestigator.investigation.used': '{actor}已用掉{role}的调查机会。',

  'petWolf.call': '请指出你的主人。你一旦出局，主人也会出局。',
  'log.petWolf.chose': '{role}{actor}认了{targets}做主人。',

  'prairieWolf.call': '你觉得谁是预言家？请指出来。',

  'priest.call': '你要祝福一个人，替对方挡下一次袭击吗？要的话，请指出来。',
  'priest.blessing.spent': '祝福已用掉。',
  'priest.blessing.used': '{actor}已用掉{role}的祝福。',
  'log.priest.blessed': '{role}{actor}祝福了{targets}。',

  'prince.pardon.spent': '豁免已用掉。',
  'prince.pardon.used': '{actor}已用掉{role}的豁免。',
  'prince.warning': '{actor}（{role}）能躲过一次放逐。先记录结果，再宣布谁出局。',
  'log.prince.pardoned': '{player}是王子，这一次免于放逐。',
  'log.prince.survived': '王子可以躲过一次放逐。',

  'log.professorImpatience.gone': '失去{role}{actor}后，节奏从此加倍：每天放逐两人，每晚袭击两人。',

  'reactiveSeer.call': '如果今天白天有好人出局，你可以指一名玩家查验。',
  'reactiveSeer.idle': '今天白天没有好人阵营的人死亡。',

  'reanimator.ask': '{player}即将出局，请先不要翻牌。',
  'reanimator.hint': '{actor}（{role}）现在可以表态，用自己的命把人换回来。',
  'reanimator.guide': '{role}现在可以表态，用自己的命把人换回来。',
  'reanimator.revive': '以命换命',
  'reanimator.pass': '无人表态',
  'reanimator.revival.spent': '还魂机会已用掉。',
  'reanimator.revival.used': '{actor}已用掉{role}的还魂机会。',
  'log.reanimator.revived': '{role}{actor}把人救了回来。',
  'log.reanimator.died': '{actor}用自己的命换回了{target}。',

  'redWolf.call': '请指出你们要袭击的玩家。',
  'log.redWolf.won': '大家的票数再也压不过这群狼了。',

  'revealer.call': '今晚你要赌上自己，指认一只狼吗？要的话，请指出来。',
  'log.revealer.unmasked': '{role}{actor}撕下了{target}的伪装。',

  'reviler.call': '今晚你要赌上自己，指认一个有特殊身份的好人吗？要的话，请指出来。',
  'log.reviler.struck': '{role}{actor}咒倒了{target}。',

  'robber.call': '你要抢谁的牌？请指出来。被我拍到肩膀的人请睁眼，看你的新牌。',
  'robber.hint': '先点选目标，再交换两人的牌。',
  'robber.theft.spent': '抢牌机会已用掉。',
  'robber.theft.used': '{actor}已用掉{role}的抢牌机会。',

  'savant.call': '你可以指一名普通村民，让其出局。',
  'savant.idle': '开局至少有三只狼，博学者才能杀人。',
  'savant.notPlain': '{player}不是普通村民。',
  'log.savant.killed': '{role}{actor}除掉了{target}。',

  'seer.call': '今晚你要查验谁？请指出来。',

  'sheepdog.reminder': '计时已走完，{actor}（{role}）必须投“放逐”。',

  'soothsayer.call': '请指出两名玩家，我会告诉你两人是不是同一阵营。',

  'sorcererWolf.call': '如果还没有狼出局，你觉得谁是预言家？请指出来。',
  'sorcererWolf.idle': '已经有狼死亡，不能再找了。',

  'sorceress.call': '你觉得谁是预言家？请指出来。',

  'spellcaster.call': '明天你要禁言谁？请指出来。',
  'spellcaster.hint': '指谁点谁。同一人不能选两次。',

  'log.spoiler.won': '{actor}活到最后，抢走了胜利。',

  'spy.call': '我会指出预言家今晚查验的玩家。',
  'spy.hint': '不要透露查验结果，也不要暴露预言家。',

  'starvingWolf.call': '如果今天白天没人被放逐，你可以指出狼群目标的一位邻座。',
  'starvingWolf.idle': '白天无人被放逐，才能发动。',
  'log.starvingWolf.attacked': '{role}{actor}还袭击了{target}。',

  'log.tanner.won': '{actor}从一开始就想出局。',
  'tanner.warning': '{actor}（{role}）被放逐就赢了。别露出表情。',

  'teenageWerewolf.reminder': '{actor}（{role}）今天必须说出“狼”或“狼人”。留心听。',
  'teenageWerewolf.hint': '{actor}（{role}）今天必须说出“狼”或“狼人”。说了吗？',
  'teenageWerewolf.guide': '{role}今天必须说出“狼”或“狼人”。说了吗？',
  'teenageWerewolf.forgot': '没说',
  'teenageWerewolf.pass': '说了',
  'teenageWerewolf.excused': '今天没有人需要说那个字。',
  'log.teenageWerewolf.died': '{role}{actor}一直没说出那个字。',

  'theBlob.call': '你要往哪边蔓延？请指向你的左边或右边。',
  'theBlob.hint': '点选所指的方向。之后每晚由应用处理。',
  'log.theBlob.won': '{actor}吞没了所有人。',
  'log.theBlob.absorbed': '{role}{actor}吞没了{targets}。',

  'theCount.call': '我会告诉你，你的左半圈和右半圈各有几只狼。',
  'theCount.hint': '先指出两个半圈的分界，再用手指比出两边的数量。',

  'theMummy.call': '请指出明天必须跟你投票的玩家。被我拍到肩膀的人请睁眼，看清你要跟谁的票。',

  'theThing.call': '你可以伸手碰一下一位邻座的手。邻座请不要睁眼。',
  'theThing.hint': '稍等片刻。不需要记录。',

  'timeBandit.signs': '如果我用手指倒数，请在我数完之前选好。',
  'log.timeBandit.hurried': '{role}{actor}偷走了时间，狼群只剩5秒来选目标。',
  'log.timeBandit.shortened': '{role}{actor}偷走了时间，之后的白天只剩60秒。',

  'log.toughGirl.won': '{role}{actor}独自打退了最后一只狼。',

  'troublemaker.call': '你要让明天多投一轮票吗？要的话，请点头。',
  'troublemaker.hint': '点头，明天就可以放逐两人。',
  'troublemaker.trouble.spent': '捣蛋机会已用掉。',
  'troublemaker.trouble.used': '{actor}已用掉{role}的捣蛋机会。',
  'troublemaker.nod': '点头了',
  'log.troublemaker.stirred': '{role}{actor}煽动了第二轮放逐。',

  'vampire.call': '请指出你们要咬的玩家。',
  'vampire.knowKin': '请互相确认同族。',
  'log.vampire.immune': '狼杀不死吸血鬼。',

  'vanillacabra.call': '请指出你的猎物。',
  'vanillacabra.hint': '指到的人都点上。只有普通村民和普通狼人会死亡。',
  'log.vanillacabra.won': '{actor}熬走了所有普通村民和普通狼人。',

  'villageIdiot.reminder': '{actor}（{role}）必须投“放逐”。',

  'virginiaWoolf.call': '请指一名玩家。如果你早早出局，此人也会出局。',
  'log.virginiaWoolf.frightened': '{role}{actor}吓住了{targets}。',

  'warlock.call': '如果有人遇袭，我会指给你看。要救的话，先指要救的人，再指顶替的人。',
  'warlock.hint': '先点要救的人，再点替死的人。也可以不用。',
  'warlock.trade.spent': '换命机会已用掉。',
  'warlock.trade.used': '{actor}已用掉{role}的换命机会。',
  'warlock.trade': '换命',
  'log.warlock.traded': '{role}{actor}牺牲{target}，救下了{other}。',

  'werewolf.call': '今晚你们要袭击谁？请指出来。',
  'log.werewolf.attacked': '狼人袭击了{target}。',

  'wiseOldMan.call': '我会指出好人阵营里所有的特殊身份。',
  'wiseOldMan.hint': '逐个指出来，不要透露具体身份。',
  'log.wiseOldMan.died': '{role}{actor}该说的都说完了。',

  'witch.call': '如果有人遇袭，我会指给你看。你要用解药救人，还是对别人用毒药？',
  'witch.signs': '整局只能用一次药：要用就指人，不用就摇头。',
  'witch.potion.spent': '药已用掉。',
  'witch.potion.used': '{actor}已用掉{role}的药。',
  'witch.cure.spent': '解药已用掉。',
  'witch.cure.used': '{actor}已用掉{role}的解药。',
  'witch.poison.spent': '毒药已用掉。',
  'witch.poison.used': '{actor}已用掉{role}的毒药。',
  'witch.poison': '毒人',
  'witch.cure.call': '如果有人遇袭，我会指给你看。你有一瓶解药，要用就指向那个人。',
  'witch.poison.call': '你有一瓶毒药，要用就指出目标。',
  'log.witch.poisoned': '{role}{actor}对{target}用了毒药。',

  'log.wolfCub.gone': '{role}{actor}出局了。狼群下一夜将袭击两人。',

  'zombie.call': '请指出你要咬的玩家，此人今后不能再投票。',
  'log.zombie.ate': '{role}{actor}啃了{targets}一口。',
  'log.zombie.won': '{actor}把全村人都咬了个遍。',
};
