id: n02
kind: numbers
level: A1
title: { km: "លេខ ១៧ ដល់ ៦៩", en: "17 to 69", fr: "De 17 à 69" }
body: |
  ចាប់ពី ១៧ ទៅ បារាំងផ្សំលេខដូចខ្មែរដែរ។ «ដប់ប្រាំពីរ» គឺ **dix-sept** បន្ទាប់មក **dix-huit** និង **dix-neuf**។ អ្នកត្រូវទន្ទេញតែប្រាំពាក្យទៀតប៉ុណ្ណោះ សម្រាប់ខ្ទង់ដប់។

  | លេខខ្មែរ | លេខអារ៉ាប់ | ពាក្យ |
  |---|---|---|
  | ២០ | 20 | **vingt** |
  | ៣០ | 30 | **trente** |
  | ៤០ | 40 | **quarante** |
  | ៥០ | 50 | **cinquante** |
  | ៦០ | 60 | **soixante** |

  ## ថែមខ្ទង់រាយ
  ភ្ជាប់ដោយសញ្ញាដក៖ **trente-deux** (៣២) **cinquante-huit** (៥៨)។ មានតែលេខមួយទេដែលត្រូវការ **et**៖ **vingt et un** (២១) **soixante et un** (៦១)។ នៅមុខនាមភេទស្រី **un** ក្លាយជា **une**៖ **vingt et une personnes**។

  ## ការអាន
  **Vingt** តែឯងគ្មានសំឡេង **t** ទេ ប៉ុន្តែពី ២១ ដល់ ២៩ យើងឮ **t**។ អក្សរ **x** ក្នុង **soixante** អានដូច **s**។

  ប្រយ័ត្នគូដែលងាយច្រឡំ៖ **treize** និង **trente** ព្រមទាំង **quatorze** និង **quarante**។
phrases:
  - { id: 1, fr: "dix-sept", km: "ដប់ប្រាំពីរ (១៧)" }
  - { id: 2, fr: "dix-huit", km: "ដប់ប្រាំបី (១៨)", say: { "dix-huit": "dizɥit" } }
  - { id: 3, fr: "dix-neuf", km: "ដប់ប្រាំបួន (១៩)", say: { "dix-neuf": "diznœf" } }
  - { id: 4, fr: "vingt", km: "ម្ភៃ (២០)" }
  - { id: 5, fr: "vingt et un", km: "ម្ភៃមួយ (២១)" }
  - { id: 6, fr: "vingt-deux", km: "ម្ភៃពីរ (២២)", say: { "vingt-deux": "vɛ̃tdø" } }
  - { id: 7, fr: "trente", km: "សាមសិប (៣០)" }
  - { id: 8, fr: "quarante", km: "សែសិប (៤០)" }
  - { id: 9, fr: "cinquante", km: "ហាសិប (៥០)" }
  - { id: 10, fr: "soixante", km: "ហុកសិប (៦០)" }
  - { id: 11, fr: "soixante-neuf", km: "ហុកសិបប្រាំបួន (៦៩)" }
  - { id: 12, fr: "trente et un jours", km: "សាមសិបមួយថ្ងៃ" }
  - { id: 13, fr: "quarante-cinq minutes", km: "សែសិបប្រាំនាទី" }
  - { id: 14, fr: "cinquante et une personnes", km: "មនុស្សហាសិបមួយនាក់" }
questions:
  - { id: 1, type: choice, prompt: "តើលេខ ៤១ ថាម៉េច?", answer: "quarante et un", wrong: ["quarante-un", "quatorze et un", "quatre et un"], why: "លេខ ២១ ៣១ ៤១ ៥១ និង ៦១ ភ្ជាប់ដោយ et។" }
  - { id: 2, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "cinquante-six", answer: "56", wrong: ["65", "46", "57"], why: "cinquante គឺ ៥០ ហើយ six គឺ ៦។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ផ្ទះ ២១ ខ្នង»។", text: "___ maisons", answer: "vingt et une", wrong: ["vingt et un", "vingt-une", "trente et une"], why: "maison ជាភេទស្រី ដូច្នេះ un ក្លាយជា une។" }
  - { id: 4, type: choice, prompt: "តើលេខណាមកបន្ទាប់?", text: "quinze, seize, ___", answer: "dix-sept", wrong: ["dix-six", "dix-huit", "vingt-sept"], why: "បន្ទាប់ពី ១៦ គឺ dix-sept ដែលផ្សំដូច «ដប់ប្រាំពីរ»។" }
  - { id: 5, type: typed, prompt: "សរសេរលេខ ២០ ជាពាក្យបារាំង។", answer: "vingt", why: "vingt មាន g និង t នៅចុង ដែលមិនអាន។" }
  - { id: 6, type: typed, prompt: "សរសេរលេខ ៣៤ ជាពាក្យបារាំង។", answer: "trente-quatre", why: "trente (៣០) និង quatre (៤) ភ្ជាប់គ្នាដោយសញ្ញាដក។" }
  - { id: 7, type: typed, prompt: "សរសេរលេខ ៦១ ជាពាក្យបារាំង។", answer: "soixante et un", accepted: ["soixante-et-un"], why: "នៅមុខ un ត្រូវមាន et៖ soixante et un។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "trente", wrong: ["treize", "trois", "quarante"], ipa: ["tʁɑ̃t", "tʁɛz", "tʁwa", "kaʁɑ̃t"], why: "trente (៣០) បញ្ចប់ដោយសំឡេង t រីឯ treize បញ្ចប់ដោយ z។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ខ្ទង់ដប់។ តើអ្នកឮលេខណា?", answer: "soixante-deux", wrong: ["cinquante-deux", "quarante-deux", "trente-deux"], ipa: ["swasɑ̃t dø", "sɛ̃kɑ̃t dø", "kaʁɑ̃t dø", "tʁɑ̃t dø"], why: "អ្នកឮ soixante (៦០) រួច deux គឺ ៦២។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "vingt-huit", wrong: ["dix-huit", "vingt-six", "vingt-sept"], ipa: ["vɛ̃t ɥit", "diz ɥit", "vɛ̃t sis", "vɛ̃t sɛt"], why: "ក្នុង vingt-huit (២៨) សំឡេង t ភ្ជាប់ទៅ huit។" }
