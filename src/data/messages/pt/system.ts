export const system = {
  'system.languageTag': 'pt-BR',
  'system.cameraPermission':
    'O Duskcaller usa a câmera para escanear cartas, ler crachás e tirar fotos dos jogadores. Tudo fica neste celular.',
  'system.otherTab': 'Aberto em outra aba',
  'system.otherTabDetail': 'O Duskcaller roda em uma aba por vez. Feche a outra, e esta assume.',
  'system.reload': 'Recarregar',
};
