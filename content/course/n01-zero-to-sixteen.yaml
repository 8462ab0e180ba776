id: n01
kind: numbers
level: A1
title: { km: "លេខ ០ ដល់ ១៦", en: "0 to 16", fr: "De zéro à seize" }
body: |
  ខ្មែររាប់ដល់ប្រាំ រួចផ្សំ៖ ប្រាំមួយ ប្រាំពីរ។ ភាសាបារាំងមានពាក្យដាច់ដោយឡែកសម្រាប់លេខនីមួយៗ ពី ០ ដល់ ១៦ ដូច្នេះត្រូវទន្ទេញឱ្យចាំ។

  | លេខខ្មែរ | លេខអារ៉ាប់ | ពាក្យ |
  |---|---|---|
  | ០ | 0 | **zéro** |
  | ១ | 1 | **un** |
  | ២ | 2 | **deux** |
  | ៣ | 3 | **trois** |
  | ៤ | 4 | **quatre** |
  | ៥ | 5 | **cinq** |
  | ៦ | 6 | **six** |
  | ៧ | 7 | **sept** |
  | ៨ | 8 | **huit** |
  | ៩ | 9 | **neuf** |
  | ១០ | 10 | **dix** |

  ## ពី ១១ ដល់ ១៦
  លេខទាំងប្រាំមួយនេះបញ្ចប់ដោយ **-ze**៖ **onze, douze, treize, quatorze, quinze, seize**។ ត្រូវបញ្ចេញសំឡេងចុងឱ្យឮ បើមិនដូច្នោះទេ គេអាចស្ដាប់ **douze** (១២) ច្រឡំជា **deux** (២)។

  ## លេខនៅមុខនាម
  ខ្មែរថា «កាហ្វេពីរពែង»។ បារាំងដាក់លេខមុន ហើយមិនត្រូវការពាក្យដូចជា នាក់ ឬ ក្បាល ទេ៖ **deux cafés**។

  នៅមុខនាមដែលផ្ដើមដោយព្យញ្ជនៈ លេខ **six**, **huit** និង **dix** បាត់សំឡេងចុង៖ **six taxis**។ អក្សរ **p** ក្នុង **sept** មិនអានឡើយ។
phrases:
  - { id: 1, fr: "zéro", km: "សូន្យ (០)" }
  - { id: 2, fr: "un", km: "មួយ (១)" }
  - { id: 3, fr: "deux", km: "ពីរ (២)" }
  - { id: 4, fr: "trois", km: "បី (៣)" }
  - { id: 5, fr: "quatre", km: "បួន (៤)" }
  - { id: 6, fr: "cinq", km: "ប្រាំ (៥)" }
  - { id: 7, fr: "six", km: "ប្រាំមួយ (៦)", say: { "six": "sis" } }
  - { id: 8, fr: "sept", km: "ប្រាំពីរ (៧)" }
  - { id: 9, fr: "huit", km: "ប្រាំបី (៨)", say: { "huit": "ɥit" } }
  - { id: 10, fr: "neuf", km: "ប្រាំបួន (៩)" }
  - { id: 11, fr: "dix", km: "ដប់ (១០)", say: { "dix": "dis" } }
  - { id: 12, fr: "onze", km: "ដប់មួយ (១១)" }
  - { id: 13, fr: "douze", km: "ដប់ពីរ (១២)" }
  - { id: 14, fr: "treize", km: "ដប់បី (១៣)" }
  - { id: 15, fr: "quatorze", km: "ដប់បួន (១៤)" }
  - { id: 16, fr: "quinze", km: "ដប់ប្រាំ (១៥)" }
  - { id: 17, fr: "seize", km: "ដប់ប្រាំមួយ (១៦)" }
questions:
  - { id: 1, type: choice, prompt: "តើលេខ ៧ ភាសាបារាំងថាម៉េច?", answer: "sept", wrong: ["six", "seize", "cinq"], why: "៧ គឺ sept។ កុំច្រឡំនឹង seize (១៦)។" }
  - { id: 2, type: choice, prompt: "តើលេខ ១៥ ភាសាបារាំងថាម៉េច?", answer: "quinze", wrong: ["cinq", "quatorze", "dix-cinq"], why: "១៥ មានពាក្យផ្ទាល់ខ្លួនគឺ quinze មិនផ្សំដូច «ដប់ប្រាំ» ទេ។" }
  - { id: 3, type: choice, prompt: "រាប់តាមលំដាប់។ តើបាត់លេខណា?", text: "onze, douze, ___, quatorze", answer: "treize", wrong: ["trois", "seize", "dix"], why: "ចន្លោះ ១២ និង ១៤ គឺ treize (១៣)។" }
  - { id: 4, type: choice, prompt: "តើ «កាហ្វេពីរពែង» ថាម៉េច?", answer: "deux cafés", wrong: ["cafés deux", "douze cafés", "dix cafés"], why: "២ គឺ deux ហើយលេខត្រូវនៅមុខនាម។" }
  - { id: 5, type: typed, prompt: "សរសេរលេខ ៤ ជាពាក្យបារាំង។", answer: "quatre", why: "៤ គឺ quatre ដែលផ្ដើមដោយ qu។" }
  - { id: 6, type: typed, prompt: "បំពេញជាអក្សរ៖ «តាក់ស៊ីបីគ្រឿង»។", text: "___ taxis", answer: "trois", why: "៣ គឺ trois។ អក្សរ s ខាងចុងត្រូវសរសេរ តែមិនអាន។" }
  - { id: 7, type: typed, prompt: "សរសេរលេខដែលបាត់ជាអក្សរ។", text: "sept, huit, ___, dix", answer: "neuf", why: "បន្ទាប់ពី huit (៨) គឺ neuf (៩)។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "douze", wrong: ["deux", "onze", "dix"], ipa: ["duz", "dø", "ɔ̃z", "dis"], why: "douze (១២) មានសំឡេង z នៅចុង រីឯ deux គ្មានទេ។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "seize", wrong: ["treize", "six", "sept"], ipa: ["sɛz", "tʁɛz", "sis", "sɛt"], why: "seize (១៦) ផ្ដើមដោយ s ហើយបញ្ចប់ដោយសំឡេង z។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "cinq", wrong: ["quinze", "sept", "un"], ipa: ["sɛ̃k", "kɛ̃z", "sɛt", "œ̃"], why: "cinq (៥) ផ្ដើមដោយសំឡេង s ហើយបញ្ចប់ដោយសំឡេង k។" }
