import type { Command } from 'commander';

const TITLES: Record<string, string> = {
  'Usage:': 'Kullanım:',
  'Arguments:': 'Değerler:',
  'Options:': 'Seçenekler:',
  'Commands:': 'Komutlar:',
};

const ERRORS: [RegExp, string][] = [
  [/unknown command (.*)/, 'Böyle bir komut yok: $1'],
  [/unknown option (.*)/, 'Böyle bir seçenek yok: $1'],
  [/missing required argument (.*)/, 'Eksik değer: $1'],
  [/option (.*) argument missing/, '$1 için bir değer yazın.'],
  [/required option (.*) not specified/, '$1 seçeneği gerekli.'],
  [/option (.*) (?:argument|value) (.*?)(?: from env .*)? is invalid\. (.*)/, '$1 için $2 geçersiz. $3'],
  [/too many arguments.*/, 'Fazladan değer yazılmış; kullanım için --help ekleyin.'],
  [/^error: /, ''],
];

/** Commander has no translations, so its own words are replaced on their way out. Call this before adding commands. */
export function inTurkish(program: Command): Command {
  const words = (text: string): string => text.replace('[options]', '[seçenekler]').replace('[command]', '[komut]');
  return program
    .helpOption('-h, --help', 'bu yardımı gösterir')
    .helpCommand(false)
    .showSuggestionAfterError(false)
    .configureHelp({
      styleTitle: (title) => TITLES[title] ?? title,
      styleOptionText: words,
      styleSubcommandText: words,
      optionDescription: (option) => option.description,
    })
    .configureOutput({
      outputError: (text, write) =>
        write(ERRORS.reduce((line, [english, turkish]) => line.replace(english, turkish), text)),
    });
}
