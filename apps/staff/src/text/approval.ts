export const approvalText = {
  title: 'Müdür onayı',
  who: 'Onaylayan',
  pin: 'Müdür PIN’i',
  approve: 'Onayla',
  chooseManager: 'Onaylayan müdürü seçin.',
  enterPin: 'PIN’i girin.',
  nobody: 'Bu şubede PIN’i olan müdür yok',
  nobodyDetail: 'Bir müdür web panelinden PIN belirleyebilir ya da bu işlemi kendi hesabıyla yapabilir.',
};
