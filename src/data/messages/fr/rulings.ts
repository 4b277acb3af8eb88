export const rulings = {
  'ruling.alpha-wolf':
    'La victime se transforme aussitôt, protégée ou non. Un Vampire ne se transforme pas, et la morsure est tout de même perdue.',
  'ruling.apprentice-exposer': 'Désigner un loup épuise le pouvoir.',
  'ruling.apprentice-illusionist+illusionist':
    'La réponse sur ce joueur est vraie\u00a0; l’illusion commence à la suivante.',
  'ruling.illusionist': 'Sonder l’Illusionniste une seconde fois ne dissipe pas l’illusion.',
  'ruling.apprentice-seer':
    'Une fois promue, l’Apprentie est la Voyante pour tous les rôles qui en cherchent une. Sans Voyante dans la compo, pas de promotion.',
  'ruling.assassin+cutthroat': 'Le meurtre a lieu de jour, et ne consomme pas le vote du village.',
  'ruling.auracabra+matchmaker+nosferatu':
    'Gagne en étant parmi les deux derniers, sauf si l’autre peut encore tuer ce joueur la nuit\u00a0; une morsure compte. Aucun camp ne gagne tant que ce joueur vit.',
  'ruling.big-bad-wolf':
    'Le voisin s’ajoute à toute autre victime supplémentaire. Deux joueurs ayant ce rôle n’en ajoutent qu’un.',
  'ruling.black-cat':
    'Le Chat noir choisit la victime, et recommence s’il désigne quelqu’un hors de ce camp. S’il survit, il ne gagne pas.',
  'ruling.black-cat+blind-mary+bloody-mary':
    'Si ni le village ni les loups-garous ne sont responsables de la mort, il n’y a ni nouveau camp ni victime.',
  'ruling.blighted+outsider-wolf':
    'Cette victime s’ajoute à celle de la meute, et ces loups peuvent s’attaquer entre eux.',
  'ruling.blind-mary':
    'Hors de son propre appel, elle garde les yeux fermés. Si elle survit, elle ne gagne pas.',
  'ruling.bloody-mary': 'Si elle survit, elle gagne quand le village gagne.',
  'ruling.bogeyman':
    'Touche «\u00a0Personne\u00a0» si la meute tarde trop\u00a0; le choix du Croque-mitaine compte alors comme l’attaque de la meute. Mort ou vif, il gagne dès qu’aucun autre joueur en vie n’a de rôle appelé après la nuit 1, et la partie continue.',
  'ruling.copycat': 'Une mort survenue après l’annonce de l’aube compte comme une mort de jour.',
  'ruling.count-dracula':
    'La victoire se juge à l’aube, sur les conquêtes choisies avant la journée précédente.',
  'ruling.count-lycanthrope+the-count':
    'Le cercle est coupé en face du joueur, et la personne pile en face compte à gauche.',
  'ruling.cult-leader+the-blob':
    'Un héritier reprend la même liste. Même mort, le joueur gagne si tous les survivants y figurent.',
  'ruling.cupid':
    'Les camps des amoureux se comparent à la fin de la partie, pas à la formation du couple. Un amoureux qui survit à l’autre retrouve son propre camp.',
  'ruling.cursed+blighted':
    'La transformation a lieu à l’aube, quel que soit le nombre d’attaques de la meute\u00a0: la nuit de la morsure, sonder ce joueur ne révèle pas de loup.',
  'ruling.cursed+blighted+diseased+infected+tough-guy+tough-girl':
    'Une attaque arrêtée par une protection, un sauvetage ou un bouclier n’a aucun effet sur ce rôle.',
  'ruling.den-mother': 'Elle apprend ce qui a été montré à la Voyante, que ce soit vrai ou non.',
  'ruling.devotee': 'Le loup est tiré au sort parmi les vivants.',
  'ruling.diseased+infected':
    'Seuls les loups qui l’ont tué tombent malades. Ils perdent aussi toute victime supplémentaire.',
  'ruling.drunk':
    'La vraie carte est un Loup-garou, ou une carte du village encore utile la nuit 3. Elle est citée parmi les rôles en jeu et appelée dès la nuit 1. Jusqu’à la nuit 3, seuls ceux qui cherchent un loup la détectent.',
  'ruling.empath+evil-empath':
    'La réponse porte sur les vrais loups, et c’est non une fois la Voyante morte.',
  'ruling.father-time':
    'Seul le chrono du débat compte, une fois par jour. Il gagne mort ou vif, et la partie continue.',
  'ruling.flipper': 'Morte, la Girouette partage le résultat du camp choisi. En vie à la fin, elle perd.',
  'ruling.frankensteins-monster':
    'Les pouvoirs acquis se cumulent et s’utilisent à l’appel du rôle mort. Camps, façons de gagner, déguisements, obligations et participation à la chasse des loups ne se transmettent pas. La grâce du Prince se transmet sans le titre. Dans une compo, la carte vaut +2.',
  'ruling.furry+sheepdog':
    'L’obligation vaut pour tous les votes d’une journée dont le chrono est arrivé à zéro avant le premier verdict.',
  'ruling.gladys+oracle-wolf+reactive-seer': 'Chaque mort donne le pouvoir pour une nuit\u00a0: la suivante.',
  'ruling.grave-robber':
    'Le remplaçant meurt malgré toute protection, et il est annoncé avec son propre rôle. La nuit, on réveille le Pilleur de tombes en lui touchant l’épaule.',
  'ruling.hoodlum':
    'La victoire est acquise dès que le dernier joueur marqué meurt du vivant du Voyou, et la partie continue.',
  'ruling.illuminati+savant': 'La victoire est acquise à trois survivants ou moins, et la partie continue.',
  'ruling.infected':
    'Si le village devait gagner du vivant de ce joueur, les tueurs de la compo gagnent à sa place\u00a0: les loups-garous et les vampires ou, à défaut des deux, les loups qui jouent en solo.',
  'ruling.influencer': 'Dans un vote au doigt, aucune voix n’est ajoutée.',
  'ruling.investigator': 'Peut faire partie des trois, et apprend quel camp il rejoint.',
  'ruling.kamikaze-wolf': 'Lors d’une première nuit sans attaque, le sonder ne tue personne.',
  'ruling.leprechaun': 'Voit d’abord les victimes, et détourne une attaque par nuit.',
  'ruling.magician':
    'Les tours sont\u00a0: chercher un loup, protéger, sauver, tuer et faire taire, une fois chacun, au choix du joueur.',
  'ruling.magistrate':
    'Le veto inverse un verdict dans un sens ou dans l’autre, avant qu’une carte soit montrée. Après une élimination annulée, le village peut revoter. Réduit au silence, le Juge peut encore trancher d’un geste.',
  'ruling.mama-wolf+mystery-wolf':
    'Le faux loup garde son rôle et son camp, n’est pas prévenu, et passe pour un loup toute la partie.',
  'ruling.mason':
    'Quiconque évoque les Francs-maçons meurt la nuit même, et partage tout de même le résultat de son camp.',
  'ruling.master-tanner': 'La victoire reste acquise quoi qu’il arrive, et la partie continue.',
  'ruling.matchmaker': 'Un groupe peut toujours compter au moins deux joueurs.',
  'ruling.mentalist+soothsayer': 'Un joueur solo n’est du même camp que ceux qui ont le même rôle.',
  'ruling.minion': 'Les loups découvrent le Sbire à leur premier appel.',
  'ruling.minion+devotee': 'Ne voit pas les Loups rouges, rivaux de la meute.',
  'ruling.mummer+the-mummy':
    'L’emprise dure la journée suivante, et sa cible apprend qui suivre. Entre deux emprises sur un même votant, ou réciproques, la dernière l’emporte. Une emprise prime sur une obligation de vote.',
  'ruling.old-man': 'Il meurt la première nuit dont le numéro dépasse le nombre de loups en vie.',
  'ruling.old-woman':
    'De jour, un tir, une morsure ou une explosion ne fait rien au joueur absent. Une mort par lien l’atteint quand même.',
  'ruling.outcast':
    'Les rôles du village sont appelés comme d’habitude, sans recevoir de réponse ni rien dépenser. Le maléfice est levé quand les morts de l’aube déclenchent leurs effets, et il n’empêche aucun changement de camp.',
  'ruling.reanimator': 'Est consulté avant que chaque mort soit définitive, à l’aube comme de jour.',
  'ruling.red-wolf':
    'Les Loups rouges apparaissent comme des loups, doivent être morts pour que le village gagne, et gagnent ensemble dès qu’ils sont aussi nombreux que les autres et qu’aucun autre loup ne vit. Un Vampire en vie suspend leur victoire, comme celle de la meute.',
  'ruling.robber':
    'Le Voleur est appelé en premier. Sa victime reçoit la carte du Voleur, l’apprend aussitôt, et joue pour le village sans pouvoir.',
  'ruling.sasquatch': 'Toute mort pendant le débat laisse le Sasquatch humain ce jour-là.',
  'ruling.seer': 'La Voyante ne peut pas se sonder elle-même.',
  'ruling.spawn+doppelganger':
    'Les cartes se transmettent d’abord\u00a0: le Rejeton ne se transforme donc pas si le dernier loup a un héritier. Un héritier du Rejeton se transforme aussitôt s’il ne reste aucun loup.',
  'ruling.starving-wolf+martyr':
    'Un Martyr qui meurt pour la personne condamnée compte comme éliminé par le vote\u00a0: le Loup affamé n’a donc pas de seconde victime.',
  'ruling.teenage-werewolf':
    'La question est posée au meneur au crépuscule. Un joueur réduit au silence ou absent est excusé, tout comme un héritier qui n’a pas été prévenu.',
  'ruling.the-blob': 'L’absorption commence la nuit 1 et s’arrête à la mort du Blob.',
  'ruling.the-cloak': 'Ne cache ses voisins que de son vivant.',
  'ruling.time-bandit':
    'En mourant, rejoint le camp qui n’est pas responsable. Une meute trop lente ne tue personne.',
  'ruling.tough-girl':
    'Son dernier face-à-face ne se juge qu’à l’aube. Si un vote la laisse seule avec un loup, les loups gagnent.',
  'ruling.vampire+nosferatu':
    'Une morsure que rien ne déclenche disparaît au crépuscule. Une protection ne l’arrête pas\u00a0; un bouclier, si.',
  'ruling.vanillacabra':
    'Les simples Loups-garous meurent tout comme les simples Villageois. La victoire est acquise quand il ne reste ni les uns ni les autres, et la partie continue.',
  'ruling.virginia-woolf': 'Le lien se rompt à la fin de sa dernière journée.',
  'ruling.warlock': 'L’autre joueur ne meurt que si rien d’autre n’a sauvé le premier.',
  'ruling.wise-old-man':
    'Il voit les joueurs, pas leurs rôles. Une attaque de la meute le tue quand même, et la Voyante sonde un joueur de plus la nuit même.',
  'ruling.witch+warlock':
    'Voit tous les joueurs attaqués jusque-là cette nuit, protégés ou non. Un sauvetage arrête toutes les attaques de la nuit contre le joueur.',
  'ruling.wolverine':
    'La distance se compte en joueurs vivants, par le plus court chemin. En cas d’égalité, le bruit se fait entendre. Seul le choix de la meute compte, où que l’attaque aboutisse.',
};
