id: n07
kind: numbers
level: A1
title: { km: "ម៉ោងផ្លូវការ", en: "24-hour time", fr: "L'heure officielle" }
body: |
  ខ្មែរថា «ម៉ោងបី» រីឯបារាំងដាក់លេខមុន៖ **trois heures**។ នាទីមកបន្ទាប់ ដោយមិនបាច់និយាយពាក្យ «នាទី» ទេ៖ **trois heures dix**។

  ## រាប់ ២៤ ម៉ោង
  កាលវិភាគរថភ្លើង ហាង និងការណាត់ជួប មិនប្រើ «ព្រឹក» ឬ «ល្ងាច» ទេ។ ចាប់ពីម៉ោងមួយរសៀល ត្រូវបូក ១២ ថែម។

  | ខ្មែរ | សរសេរ | អាន |
  |---|---|---|
  | ៨ ព្រឹក | 8 h | **huit heures** |
  | ១ រសៀល | 13 h | **treize heures** |
  | ៥ កន្លះល្ងាច | 17 h 30 | **dix-sept heures trente** |
  | ៩ យប់ | 21 h | **vingt et une heures** |

  ## ក្នុងប្រយោគ
  ដើម្បីប្រាប់ម៉ោងឥឡូវនេះ ប្រើ **il est**៖ **Il est dix heures**។ ដើម្បីប្រាប់ថាធ្វើអ្វីនៅម៉ោងណា ប្រើ **à**៖ **J'arrive à dix heures**។

  ## ចំណុចត្រូវប្រយ័ត្ន
  **Heure** ជានាមភេទស្រី៖ **une heure**។ ក្នុង **neuf heures** អក្សរ **f** អានជា **v**។ ហើយ **seize heures** គឺម៉ោង ៤ រសៀល មិនមែនម៉ោង ៦ ទេ។
phrases:
  - { id: 1, fr: "Quelle heure est-il ?", km: "តើម៉ោងប៉ុន្មានហើយ?" }
  - { id: 2, fr: "Il est une heure.", km: "ម៉ោងមួយហើយ។" }
  - { id: 3, fr: "Il est six heures dix.", km: "ម៉ោងប្រាំមួយ និងដប់នាទីព្រឹក។" }
  - { id: 4, fr: "Il est neuf heures.", km: "ម៉ោងប្រាំបួនព្រឹក។", say: { "neuf": "nœv" } }
  - { id: 5, fr: "Il est douze heures quinze.", km: "ម៉ោងដប់ពីរ និងដប់ប្រាំនាទីថ្ងៃត្រង់។" }
  - { id: 6, fr: "Il est treize heures.", km: "ម៉ោងមួយរសៀល។" }
  - { id: 7, fr: "Il est quatorze heures trente.", km: "ម៉ោងពីរកន្លះរសៀល។" }
  - { id: 8, fr: "Il est dix-huit heures quarante-cinq.", km: "ម៉ោងប្រាំមួយ និងសែសិបប្រាំនាទីល្ងាច។" }
  - { id: 9, fr: "Il est vingt et une heures.", km: "ម៉ោងប្រាំបួនយប់។" }
  - { id: 10, fr: "Il est zéro heure vingt.", km: "ម៉ោងដប់ពីរ និងម្ភៃនាទីយប់។" }
  - { id: 11, fr: "Le train arrive à quelle heure ?", km: "រថភ្លើងមកដល់ម៉ោងប៉ុន្មាន?" }
  - { id: 12, fr: "J'ai rendez-vous à seize heures.", km: "ខ្ញុំមានការណាត់ជួបនៅម៉ោងបួនរសៀល។" }
  - { id: 13, fr: "Le magasin est ouvert de dix heures à vingt heures.", km: "ហាងបើកពីម៉ោងដប់ព្រឹកដល់ម៉ោងប្រាំបីយប់។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ម៉ោង ៥ ល្ងាច» ជាម៉ោងផ្លូវការថាម៉េច?", answer: "dix-sept heures", wrong: ["quinze heures", "sept heures", "dix-neuf heures"], why: "៥ បូក ១២ ស្មើ ១៧។" }
  - { id: 2, type: choice, prompt: "ជ្រើសម៉ោងដែលត្រូវ។", text: "quatorze heures quarante", answer: "14 h 40", wrong: ["4 h 40", "14 h 14", "16 h 40"], why: "លេខមុន heures ជាម៉ោង (១៤) លេខក្រោយជានាទី (៤០)។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ឥឡូវម៉ោងប្រាំបីហើយ»។", text: "___ huit heures.", answer: "Il est", wrong: ["Ils sont", "Il a", "Elles sont"], why: "ការប្រាប់ម៉ោងផ្ដើមដោយ il est ជានិច្ច។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ថ្នាក់រៀនចាប់ផ្ដើមនៅម៉ោងដប់»។", text: "Le cours commence ___ dix heures.", answer: "à", wrong: ["en", "au", "a"], why: "«នៅម៉ោង» ប្រើធ្នាក់ à។" }
  - { id: 5, type: typed, prompt: "សរសេរ «ម៉ោង ៨ យប់» ជាអក្សរ តាមរបៀប ២៤ ម៉ោង។", text: "Il est ___ heures.", answer: "vingt", why: "៨ បូក ១២ ស្មើ ២០ គឺ vingt។" }
  - { id: 6, type: typed, prompt: "បំពេញជាអក្សរ៖ «ម៉ោង ១ និង ១០ នាទី»។", text: "Il est ___ heure dix.", answer: "une", why: "heure ជាភេទស្រី ដូច្នេះប្រើ une។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ម៉ោង ១១ និង ៣០ នាទី»។", text: "Il est onze ___ trente.", answer: "heures", why: "ចាប់ពីម៉ោងពីរឡើងទៅ heures មាន -s។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮម៉ោងប៉ុន្មាន?", answer: "seize heures", wrong: ["six heures", "treize heures", "sept heures"], ipa: ["sɛz œʁ", "si z‿œʁ", "tʁɛz œʁ", "sɛt œʁ"], why: "seize heures គឺម៉ោងបួនរសៀល។" }
  - { id: 9, type: listen, prompt: "តើរថភ្លើងចេញម៉ោងប៉ុន្មាន?", answer: "dix heures quinze", wrong: ["deux heures quinze", "douze heures quinze", "dix heures cinq"], ipa: ["di z‿œʁ kɛ̃z", "dø z‿œʁ kɛ̃z", "duz œʁ kɛ̃z", "di z‿œʁ sɛ̃k"], why: "អ្នកឮ dix និង quinze៖ ម៉ោងដប់ និងដប់ប្រាំនាទី។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮម៉ោងប៉ុន្មាន?", answer: "vingt-deux heures", wrong: ["vingt heures deux", "deux heures vingt", "vingt-trois heures"], ipa: ["vɛ̃t dø z‿œʁ", "vɛ̃ t‿œʁ dø", "dø z‿œʁ vɛ̃", "vɛ̃t tʁwa z‿œʁ"], why: "លេខ ២២ ទាំងមូលនៅមុន heures គឺម៉ោងដប់យប់។" }
