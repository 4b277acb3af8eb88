export const readyMade = {
  'readyMade.title': 'Modèles de compo',
  'readyMade.short': 'Modèles',
  'readyMade.hint': 'Chacune s’adapte à ta table et à Ma boîte',
  'readyMade.tile': '{name}, {pitch} {reason}',
  'readyMade.needsSet': 'Demande le coffret {set}.',
  'readyMade.needsPlayers': 'Demande au moins {players} joueurs.',
  'readyMade.barredByBox': 'Demande le rôle {role}, que Ma boîte exclut.',
  'readyMade.without': 'Sans {cards}, pour respecter Ma boîte.',

  'readyMade.firstHowl.name': 'Premier hurlement',
  'readyMade.firstHowl.pitch': 'Des loups, une Voyante, des Villageois\u00a0: la base du livret de règles.',
  'readyMade.firstHowl.reason': 'Pour une première partie. S’explique en une minute.',

  'readyMade.nightWatch.name': 'La Ronde de nuit',
  'readyMade.nightWatch.pitch': 'Ce village ferme ses portes à clé, et riposte.',
  'readyMade.nightWatch.reason': 'Pour une deuxième partie\u00a0: des sauvetages, et rien de dur à mener.',

  'readyMade.witchingHour.name': 'L’Heure du sabbat',
  'readyMade.witchingHour.pitch': 'Une potion dans le placard, un louveteau à venger.',
  'readyMade.witchingHour.reason': 'Pour une table qui aime les surprises au réveil.',

  'readyMade.lodge.name': 'La Loge',
  'readyMade.lodge.pitch': 'Quelques amis se connaissent, et ne doivent jamais le dire.',
  'readyMade.lodge.reason': 'Pour ceux qui aiment gagner la confiance et raisonner.',

  'readyMade.lastLaugh.name': 'Rira bien',
  'readyMade.lastLaugh.pitch': 'Quelqu’un ici fait tout pour avoir l’air coupable.',
  'readyMade.lastLaugh.reason': 'Pour une table qui vote trop vite.',

  'readyMade.thingInTheWoods.name': 'La Bête des bois',
  'readyMade.thingInTheWoods.pitch': 'Pour une fois, les loups ont de quoi trembler.',
  'readyMade.thingInTheWoods.reason': 'Pour un groupe dont les loups sont trop sûrs d’eux.',

  'readyMade.starCrossed.name': 'Amants maudits',
  'readyMade.starCrossed.pitch': 'Dans ce village, personne ne meurt seul.',
  'readyMade.starCrossed.reason': 'Pour le drame\u00a0: un vote peut vider trois chaises.',

  'readyMade.falseWitness.name': 'Faux témoin',
  'readyMade.falseWitness.pitch': 'La Voyante ne ment jamais, mais se trompe parfois.',
  'readyMade.falseWitness.reason': 'Pour une table qui suit la Voyante les yeux fermés.',

  'readyMade.badBlood.name': 'Mauvais sang',
  'readyMade.badBlood.pitch': 'Chaque morsure change quelqu’un, même celui qui mord.',
  'readyMade.badBlood.reason': 'Pour une table qui se fie aux amis d’hier.',

  'readyMade.succession.name': 'La Succession',
  'readyMade.succession.pitch': 'Une couronne, un héritier, et un traître à la cour.',
  'readyMade.succession.reason': 'Pour une longue partie, où perdre la Voyante n’est pas la fin.',

  'readyMade.fangAndClaw.name': 'Crocs et griffes',
  'readyMade.fangAndClaw.pitch': 'Deux appétits, et un seul village à se partager.',
  'readyMade.fangAndClaw.reason': 'Pour une grande table qui veut une lutte à trois camps.',

  'readyMade.orderInCourt.name': 'À la barre\u00a0!',
  'readyMade.orderInCourt.pitch': 'Aucun verdict ne tient avant que chacun ait parlé.',
  'readyMade.orderInCourt.reason': 'Pour les bavards\u00a0: nuits courtes, longs débats.',

  'readyMade.powderKeg.name': 'La Poudrière',
  'readyMade.powderKeg.pitch': 'Choisis bien tes voisins.',
  'readyMade.powderKeg.reason': 'Pour une foule pressée\u00a0: on part trois par trois.',

  'readyMade.restlessDead.name': 'Les Revenants',
  'readyMade.restlessDead.pitch': 'Le cimetière a son mot à dire.',
  'readyMade.restlessDead.reason': 'Pour un groupe qui déteste rester sur la touche.',

  'readyMade.smokeAndMirrors.name': 'Poudre aux yeux',
  'readyMade.smokeAndMirrors.pitch': 'Des visions à foison, mais lesquelles sont vraies\u00a0?',
  'readyMade.smokeAndMirrors.reason': 'Pour les vétérans qui aiment les casse-tête.',

  'readyMade.looksCanKill.name': 'Regards assassins',
  'readyMade.looksCanKill.pitch': 'Le jour n’est pas plus sûr que la nuit.',
  'readyMade.looksCanKill.reason': 'Pour une table où l’on ne s’observe plus.',
};
