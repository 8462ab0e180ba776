id: p08
kind: sounds
level: A1
title: { km: "ការភ្ជាប់សំឡេង និងចង្វាក់", en: "Liaison and rhythm", fr: "Liaison et rythme" }
body: |
  ខ្មែរសរសេរពាក្យជាប់គ្នា តែអានដាច់ពីគ្នា។ បារាំងផ្ទុយពីនេះ៖ សរសេរដាច់ពីគ្នា តែអានជាប់គ្នា។ ហេតុនេះហើយបានជាពិបាករកពាក្យពេលស្ដាប់។

  ## ការភ្ជាប់សំឡេង
  ព្យញ្ជនៈចុងដែលធម្មតាមិនអាន អាចឮឡើងវិញនៅមុខស្រៈ ហើយក្លាយជាដើមពាក្យបន្ទាប់។ គេហៅថា **la liaison**។

  | អក្សរ | ឮជា | ឧទាហរណ៍ |
  |---|---|---|
  | **s, x** | **z** | **ils‿ont** |
  | **n** | **n** | **un‿ami** |
  | **t, d** | **t** | **un petit‿enfant** |

  ត្រូវភ្ជាប់ក្រោយពាក្យនាំមុខនាម លេខ និងសព្វនាមប្រធាន។ កុំភ្ជាប់ក្រោយ **et** ឱ្យសោះ។

  ## ការលុបស្រៈ
  នៅមុខស្រៈ ពាក្យខ្លីៗ **je, le, la, de, ne, que** បាត់ស្រៈរបស់ខ្លួន៖ **j'ai, l'eau, d'accord**។

  ## អក្សរដែលគ្មានសំឡេង
  **H** មិនដែលអានដូច ហ ទេ។ ជាធម្មតាគេភ្ជាប់រំលងវា៖ **l'hôtel, les‿hôtels**។ ប៉ុន្តែពាក្យខ្លះមិនឱ្យភ្ជាប់៖ **le haricot, les haricots, en haut**។

  ## ចង្វាក់
  ដូចខ្មែរដែរ បារាំងសង្កត់នៅព្យាង្គចុង ប៉ុន្តែជាចុងក្រុមពាក្យ មិនមែនចុងពាក្យនីមួយៗទេ។ ព្យាង្គផ្សេងទៀតវែងស្មើៗគ្នា។ កុំកាត់ខ្យល់មុនស្រៈ ដូចពេលយើងថា អ។
phrases:
  - { id: 1, fr: "ils ont", km: "ពួកគេមាន", say: { "ils": "il", "ont": "zɔ̃" } }
  - { id: 2, fr: "ils sont", km: "ពួកគេជា", say: { "ils": "il", "sont": "sɔ̃" } }
  - { id: 3, fr: "nous avons", km: "យើងមាន", say: { "nous": "nu", "avons": "zavɔ̃" } }
  - { id: 4, fr: "nous savons", km: "យើងដឹង", say: { "nous": "nu", "savons": "savɔ̃" } }
  - { id: 5, fr: "un ami", km: "មិត្តម្នាក់" }
  - { id: 6, fr: "deux enfants", km: "ក្មេងពីរនាក់" }
  - { id: 7, fr: "un grand arbre", km: "ដើមឈើធំមួយដើម" }
  - { id: 8, fr: "un café et un thé", km: "កាហ្វេមួយពែង និងទឹកតែមួយពែង" }
  - { id: 9, fr: "J'habite à l'hôtel.", km: "ខ្ញុំស្នាក់នៅសណ្ឋាគារ។" }
  - { id: 10, fr: "les hommes", km: "បុរសទាំងឡាយ" }
  - { id: 11, fr: "les haricots", km: "សណ្ដែក", say: { "les": "le", "haricots": "aʁiko" } }
  - { id: 12, fr: "Il n'y a pas d'eau.", km: "គ្មានទឹកទេ។" }
  - { id: 13, fr: "Elle arrive avec une amie.", km: "នាងមកជាមួយមិត្តស្រីម្នាក់។" }
  - { id: 14, fr: "Vous êtes dans un petit hôtel.", km: "លោកនៅក្នុងសណ្ឋាគារតូចមួយ។" }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "elles ont", wrong: ["elles sont", "elles vont", "elles font"], ipa: ["ɛl z‿ɔ̃", "ɛl sɔ̃", "ɛl vɔ̃", "ɛl fɔ̃"], say: { "elles": "ɛl", "ont": "zɔ̃" }, why: "s របស់ elles ភ្ជាប់ទៅ ont ហើយឮជា z។" }
  - { id: 2, type: listen, prompt: "ម្នាក់ ឬច្រើននាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Ils arrivent.", wrong: ["Il arrive.", "Elle arrive.", "Elles arrivent."], ipa: ["il z‿aʁiv", "il aʁiv", "ɛl aʁiv", "ɛl z‿aʁiv"], say: { "Ils": "il", "arrivent": "zaʁiv" }, why: "មានតែសំឡេងភ្ជាប់ z ទេដែលប្រាប់ថាជាពហុវចនៈ។" }
  - { id: 3, type: listen, prompt: "តើអ្នកឮកិរិយាសព្ទណា?", answer: "vous savez", wrong: ["vous avez", "vous allez", "vous lavez"], ipa: ["vu save", "vu z‿ave", "vu z‿ale", "vu lave"], say: { "vous": "vu", "savez": "save" }, why: "អ្នកឮ s មិនមែន z ដូច្នេះគឺ vous savez (លោកដឹង)។" }
  - { id: 4, type: listen, prompt: "មានសំឡេងភ្ជាប់ ឬគ្មាន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "les héros", wrong: ["les zéros", "le zéro", "les euros"], ipa: ["le eʁo", "le zeʁo", "lə zeʁo", "le z‿øʁo"], say: { "les": "le", "héros": "eʁo" }, why: "h ក្នុង les héros (វីរបុរស) មិនឱ្យភ្ជាប់សំឡេងទេ។" }
  - { id: 5, type: choice, prompt: "តើឃ្លាណាត្រូវភ្ជាប់សំឡេង?", answer: "les amis", wrong: ["les taxis", "les haricots", "et aussi"], why: "amis ផ្ដើមដោយស្រៈ ហើយនៅក្រោយពាក្យនាំមុខ les។" }
  - { id: 6, type: choice, prompt: "តើអក្សរ d ក្នុងឃ្លានេះឮជាសំឡេងអ្វី?", text: "un grand arbre", answer: "t", wrong: ["d", "z", "n"], why: "ពេលភ្ជាប់សំឡេង d ឮជា t។" }
  - { id: 7, type: choice, prompt: "តើក្រោយពាក្យណា គេមិនដែលភ្ជាប់សំឡេង?", answer: "et", wrong: ["nous", "des", "mon"], why: "t របស់ et មិនដែលអានទេ ទោះនៅមុខស្រៈក៏ដោយ។" }
  - { id: 8, type: typed, prompt: "ផ្សំពាក្យ je និង habite ឱ្យត្រូវ។", text: "___ à Paris.", answer: "J'habite", why: "h មិនអាន ដូច្នេះ je បាត់ស្រៈ៖ j'habite។" }
  - { id: 9, type: typed, prompt: "ផ្សំពាក្យ de និង eau ឱ្យត្រូវ។", text: "un verre ___", answer: "d'eau", why: "នៅមុខស្រៈ de ក្លាយជា d'។" }
  - { id: 10, type: choice, prompt: "តើត្រូវសង្កត់សំឡេងលើព្យាង្គណា?", text: "un petit café", answer: "fé", wrong: ["un", "pe", "ca"], why: "បារាំងសង្កត់លើព្យាង្គចុងក្រោយនៃក្រុមពាក្យ។" }
