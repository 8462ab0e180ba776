id: n05
kind: numbers
level: A1
title: { km: "ពាន់ ម៉ឺន សែន លាន", en: "Thousands to a million", fr: "De mille à un million" }
body: |
  ខ្មែរមានពាក្យសម្រាប់គ្រប់ខ្ទង់៖ ពាន់ ម៉ឺន សែន លាន។ បារាំងគ្មានពាក្យ «ម៉ឺន» និង «សែន» ទេ។ គេរាប់ជាពាន់រហូតដល់មួយលាន។

  | ខ្មែរ | លេខ | បារាំង |
  |---|---|---|
  | មួយពាន់ | 1 000 | **mille** |
  | មួយម៉ឺន | 10 000 | **dix mille** |
  | មួយសែន | 100 000 | **cent mille** |
  | មួយលាន | 1 000 000 | **un million** |

  ## វិធីងាយ
  កុំបកប្រែពាក្យម្ដងមួយៗ។ សរសេរជាលេខសិន ដកឃ្លាមុនបីខ្ទង់ចុងក្រោយ រួចអានចន្លោះនោះថា **mille**។ «ពីរម៉ឺនប្រាំពាន់» គឺ 25 000 ដូច្នេះអានថា **vingt-cinq mille**។

  ## ការសរសេរ
  - «មួយពាន់» គឺ **mille** ដោយគ្មាន **un**។
  - **Mille** មិនដែលថែម **-s** ទេ៖ **trois mille**។
  - **Million** ជានាម ដូច្នេះមាន **un** មានពហុវចនៈ ហើយភ្ជាប់ទៅនាមដោយ **de**៖ **deux millions de riels**។
phrases:
  - { id: 1, fr: "mille", km: "មួយពាន់ (១ ០០០)" }
  - { id: 2, fr: "mille cinq cents", km: "មួយពាន់ប្រាំរយ (១ ៥០០)" }
  - { id: 3, fr: "deux mille", km: "ពីរពាន់ (២ ០០០)" }
  - { id: 4, fr: "quatre mille cent", km: "បួនពាន់មួយរយ (៤ ១០០)" }
  - { id: 5, fr: "dix mille", km: "មួយម៉ឺន (១០ ០០០)", say: { "dix": "di" } }
  - { id: 6, fr: "vingt-cinq mille", km: "ពីរម៉ឺនប្រាំពាន់ (២៥ ០០០)" }
  - { id: 7, fr: "cinquante mille", km: "ប្រាំម៉ឺន (៥០ ០០០)" }
  - { id: 8, fr: "cent mille", km: "មួយសែន (១០០ ០០០)" }
  - { id: 9, fr: "trois cent quarante mille", km: "បីសែនបួនម៉ឺន (៣៤០ ០០០)" }
  - { id: 10, fr: "un million", km: "មួយលាន (១ ០០០ ០០០)" }
  - { id: 11, fr: "Cette voiture coûte douze mille euros.", km: "ឡាននេះថ្លៃមួយម៉ឺនពីរពាន់អឺរ៉ូ។" }
  - { id: 12, fr: "La ville a deux cent mille habitants.", km: "ក្រុងនេះមានប្រជាជនពីរសែននាក់។" }
  - { id: 13, fr: "Il y a un million de visiteurs par an.", km: "មានភ្ញៀវទស្សនាមួយលាននាក់ក្នុងមួយឆ្នាំ។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «មួយម៉ឺន» ថាម៉េច?", answer: "dix mille", wrong: ["mille", "cent mille", "un million"], why: "មួយម៉ឺនគឺដប់ពាន់។" }
  - { id: 2, type: choice, prompt: "តើ «បីសែន» ថាម៉េច?", answer: "trois cent mille", wrong: ["trente mille", "trois mille cent", "trois millions"], why: "បីសែនគឺ ៣០០ ០០០ ឬបីរយពាន់។" }
  - { id: 3, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "quarante-cinq mille", answer: "45 000", wrong: ["4 500", "450 000", "40 500"], why: "សរសេរ ៤៥ រួចថែមសូន្យបីសម្រាប់ mille។" }
  - { id: 4, type: choice, prompt: "តើ «មួយលានរៀល» ថាម៉េច?", answer: "un million de riels", wrong: ["un million riels", "million riels", "un mille de riels"], why: "million ត្រូវមាន un នៅមុខ និង de នៅមុននាម។" }
  - { id: 5, type: typed, prompt: "សរសេរ «ពីរម៉ឺន» ជាពាក្យបារាំង។", answer: "vingt mille", accepted: ["vingt-mille"], why: "ពីរម៉ឺនគឺម្ភៃពាន់។" }
  - { id: 6, type: typed, prompt: "សរសេរ «មួយសែន» ជាពាក្យបារាំង។", answer: "cent mille", accepted: ["cent-mille"], why: "មួយសែនគឺមួយរយពាន់ ហើយគ្មាន un នៅមុខទេ។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ប្រាំពាន់អឺរ៉ូ»។", text: "cinq ___ euros", answer: "mille", why: "mille មិនដែលថែម -s ទេ។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "douze mille", wrong: ["deux mille", "dix mille", "deux millions"], ipa: ["duz mil", "dø mil", "di mil", "dø miljɔ̃"], why: "douze mille គឺមួយម៉ឺនពីរពាន់។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "cent mille", wrong: ["cinq mille", "mille cent", "sept mille"], ipa: ["sɑ̃ mil", "sɛ̃k mil", "mil sɑ̃", "sɛt mil"], why: "cent មកមុន mille ដូច្នេះគឺមួយសែន។" }
  - { id: 10, type: listen, prompt: "ស្ដាប់លំដាប់ពាក្យ។ តើអ្នកឮលេខណា?", answer: "mille deux cents", wrong: ["deux cent mille", "deux mille cent", "mille cent deux"], ipa: ["mil dø sɑ̃", "dø sɑ̃ mil", "dø mil sɑ̃", "mil sɑ̃ dø"], why: "mille deux cents គឺមួយពាន់ពីររយ។" }
