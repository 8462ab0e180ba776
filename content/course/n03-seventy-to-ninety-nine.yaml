id: n03
kind: numbers
level: A1
title: { km: "លេខ ៧០ ដល់ ៩៩", en: "70 to 99", fr: "De 70 à 99" }
body: |
  ខ្មែរហៅលេខ ៧ ថា «ប្រាំពីរ» គឺ ៥ បូក ២ ដោយមិនបាច់គិតលេខទេ។ បារាំងធ្វើដូចគ្នាចាប់ពី ៧០៖ **soixante-dix** គឺ ៦០ បូក ១០។

  | លេខ | ផ្សំពី | ពាក្យ |
  |---|---|---|
  | 70 | 60+10 | **soixante-dix** |
  | 71 | 60+11 | **soixante et onze** |
  | 75 | 60+15 | **soixante-quinze** |
  | 80 | 4×20 | **quatre-vingts** |
  | 81 | 80+1 | **quatre-vingt-un** |
  | 90 | 80+10 | **quatre-vingt-dix** |
  | 91 | 80+11 | **quatre-vingt-onze** |

  ## ការសរសេរ
  **Quatre-vingts** មាន **-s** តែពេលគ្មានលេខផ្សេងនៅពីក្រោយ។ លេខ ៧១ មាន **et** ប៉ុន្តែ ៨១ និង ៩១ គ្មានទេ។

  ## ស្ដាប់ឱ្យចប់សិន ចាំសរសេរ
  ពេលឮ **soixante** កុំអាលសរសេរលេខ ៦។ បើពាក្យបន្ទាប់ជាលេខពី ១០ ដល់ ១៩ នោះវាជាខ្ទង់ ៧០។ **Soixante-quinze** គឺ ៧៥ មិនមែន ៦០ និង ១៥ ទេ។ ដូចគ្នាដែរ **quatre-vingt** អាចជាខ្ទង់ ៨០ ឬ ៩០។

  នៅប៊ែលហ្សិក និងស្វីស គេនិយាយ **septante** (៧០) និង **nonante** (៩០)។
phrases:
  - { id: 1, fr: "soixante-dix", km: "ចិតសិប (៧០)" }
  - { id: 2, fr: "soixante et onze", km: "ចិតសិបមួយ (៧១)" }
  - { id: 3, fr: "soixante-douze", km: "ចិតសិបពីរ (៧២)" }
  - { id: 4, fr: "soixante-quinze", km: "ចិតសិបប្រាំ (៧៥)" }
  - { id: 5, fr: "soixante-dix-neuf", km: "ចិតសិបប្រាំបួន (៧៩)" }
  - { id: 6, fr: "quatre-vingts", km: "ប៉ែតសិប (៨០)" }
  - { id: 7, fr: "quatre-vingt-un", km: "ប៉ែតសិបមួយ (៨១)", say: { "quatre-vingt-un": "katʁəvɛ̃œ̃" } }
  - { id: 8, fr: "quatre-vingt-cinq", km: "ប៉ែតសិបប្រាំ (៨៥)" }
  - { id: 9, fr: "quatre-vingt-dix", km: "កៅសិប (៩០)" }
  - { id: 10, fr: "quatre-vingt-onze", km: "កៅសិបមួយ (៩១)", say: { "quatre-vingt-onze": "katʁəvɛ̃ɔ̃z" } }
  - { id: 11, fr: "quatre-vingt-seize", km: "កៅសិបប្រាំមួយ (៩៦)" }
  - { id: 12, fr: "quatre-vingt-dix-neuf", km: "កៅសិបប្រាំបួន (៩៩)" }
  - { id: 13, fr: "Ma grand-mère a soixante-dix-sept ans.", km: "យាយខ្ញុំអាយុចិតសិបប្រាំពីរឆ្នាំ។" }
  - { id: 14, fr: "Ça fait quatre-vingt-treize euros.", km: "អស់កៅសិបបីអឺរ៉ូ។" }
questions:
  - { id: 1, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "soixante-quinze", answer: "75", wrong: ["65", "6015", "95"], why: "៦០ បូក ១៥ ស្មើ ៧៥។" }
  - { id: 2, type: choice, prompt: "តើលេខ ៩២ ថាម៉េច?", answer: "quatre-vingt-douze", wrong: ["quatre-vingt-deux", "quatre-vingt-dix-deux", "soixante-douze"], why: "៩២ គឺ ៨០ បូក ១២ ហើយ ១២ គឺ douze។" }
  - { id: 3, type: choice, prompt: "តើលេខ ៨១ សរសេរបែបណា?", answer: "quatre-vingt-un", wrong: ["quatre-vingt et un", "quatre-vingts-un", "quatre-vingt-onze"], why: "៨១ គ្មាន et ហើយក៏គ្មាន -s ដែរ។" }
  - { id: 4, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "quatre-vingt-dix-huit", answer: "98", wrong: ["88", "78", "428"], why: "៨០ បូក ១៨ ស្មើ ៩៨។" }
  - { id: 5, type: typed, prompt: "សរសេរលេខ ៧០ ជាពាក្យ តាមរបៀបប្រទេសបារាំង។", answer: "soixante-dix", why: "៧០ គឺ ៦០ បូក ១០។" }
  - { id: 6, type: typed, prompt: "សរសេរលេខ ៨០ ជាពាក្យ តាមរបៀបប្រទេសបារាំង។", answer: "quatre-vingts", why: "៨០ គឺម្ភៃបួនដង ដូច្នេះ vingts មាន -s។" }
  - { id: 7, type: typed, prompt: "បំពេញលេខ ៧៣។", text: "soixante-___", answer: "treize", why: "៧៣ គឺ ៦០ បូក ១៣ (treize)។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ឱ្យចប់។ តើអ្នកឮលេខណា?", answer: "soixante-seize", wrong: ["soixante-six", "soixante-treize", "soixante-sept"], ipa: ["swasɑ̃t sɛz", "swasɑ̃t sis", "swasɑ̃t tʁɛz", "swasɑ̃t sɛt"], why: "soixante និង seize (១៦) រួមជា ៧៦។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "quatre-vingt-quinze", wrong: ["quatre-vingt-cinq", "soixante-quinze", "quatre-vingt-onze"], ipa: ["katʁə vɛ̃ kɛ̃z", "katʁə vɛ̃ sɛ̃k", "swasɑ̃t kɛ̃z", "katʁə vɛ̃ ɔ̃z"], why: "៨០ និង quinze (១៥) រួមជា ៩៥។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "quatre-vingt-quatre", wrong: ["quatre-vingt-quatorze", "vingt-quatre", "quarante-quatre"], ipa: ["katʁə vɛ̃ katʁ", "katʁə vɛ̃ katɔʁz", "vɛ̃t katʁ", "kaʁɑ̃t katʁ"], why: "៨០ និង quatre (៤) រួមជា ៨៤។" }
