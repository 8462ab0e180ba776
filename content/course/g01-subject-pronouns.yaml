id: g01
kind: grammar
level: A1
title: { km: "សព្វនាមប្រធាន", en: "Subject pronouns", fr: "Les pronoms sujets" }
body: |
  ភាសាខ្មែរជ្រើសពាក្យហៅតាមអាយុ និងឋានៈ ដូចជា បង អូន ពូ លោក ហើយច្រើនតែលុបប្រធានចោល៖ «ទៅណា?»។ ភាសាបារាំងមានសព្វនាមតិចជាង ប៉ុន្តែប្រយោគត្រូវតែមានប្រធាន។

  | សព្វនាម | ន័យ |
  |---|---|
  | **je** | ខ្ញុំ |
  | **tu** | ឯង (ស្និទ្ធស្នាល) |
  | **il** | គាត់ វា (ប្រុស) |
  | **elle** | គាត់ នាង វា (ស្រី) |
  | **nous**, **on** | យើង |
  | **vous** | លោក អ្នក អ្នកទាំងអស់គ្នា |
  | **ils** | ពួកគេ (ប្រុស ឬចម្រុះ) |
  | **elles** | ពួកគេ (ស្រីសុទ្ធ) |

  ## ស្និទ្ធស្នាល ឬគួរសម
  ប្រើ **tu** ជាមួយមិត្តភក្ដិ ក្មេង និងគ្រួសារ។ ពាក្យនេះមិនឈ្លើយទេ៖ កូនបារាំងហៅឪពុកម្ដាយថា **tu**។ ប្រើ **vous** ជាមួយអ្នកមិនស្គាល់ គ្រូ ឬអតិថិជន។ បើនិយាយទៅកាន់មនុស្សពីរនាក់ឡើងទៅ ត្រូវប្រើ **vous** ជានិច្ច។

  ## «យើង» មានពីរ
  ពេលនិយាយលេង គេច្រើនប្រើ **on** ជំនួស **nous**៖ **On est ici** (យើងនៅទីនេះ)។ **On** ក៏មានន័យថា «គេ» ជាទូទៅដែរ៖ **Ici, on parle français** (នៅទីនេះ គេនិយាយបារាំង)។

  ## កំហុសដែលជួបញឹកញាប់
  ពាក្យ «គាត់» ប្រើបានទាំងប្រុសទាំងស្រី ដូច្នេះយើងងាយច្រឡំហៅម្ដាយថា **il**។ មុននិយាយ ត្រូវគិតសិន៖ ប្រុសគឺ **il** ស្រីគឺ **elle**។
phrases:
  - { id: 1, fr: "Je parle khmer.", km: "ខ្ញុំនិយាយភាសាខ្មែរ។", say: { "khmer": "kmɛʁ" } }
  - { id: 2, fr: "Tu vas bien ?", km: "ឯងសុខសប្បាយទេ?" }
  - { id: 3, fr: "Il s'appelle Paul.", km: "គាត់ឈ្មោះប៉ូល។" }
  - { id: 4, fr: "Elle s'appelle Marie.", km: "គាត់ឈ្មោះម៉ារី។" }
  - { id: 5, fr: "Nous sommes à Paris.", km: "យើងនៅប៉ារីស។" }
  - { id: 6, fr: "Vous allez bien, madame ?", km: "អ្នកស្រីសុខសប្បាយជាទេ?" }
  - { id: 7, fr: "Ils sont ici.", km: "ពួកគេនៅទីនេះ។" }
  - { id: 8, fr: "En France, on parle français.", km: "នៅប្រទេសបារាំង គេនិយាយភាសាបារាំង។" }
questions:
  - { id: 1, type: choice, prompt: "អ្នកនិយាយទៅកាន់គ្រូពេទ្យដែលទើបជួបលើកដំបូង។ តើត្រូវហៅគាត់ដោយពាក្យណា?", answer: "vous", wrong: ["tu", "il", "nous"], why: "ជាមួយមនុស្សពេញវ័យដែលមិនស្និទ្ធស្នាល ត្រូវប្រើ vous។" }
  - { id: 2, type: choice, prompt: "អ្នកនិយាយអំពីម្ដាយរបស់អ្នក។ ជ្រើសសព្វនាម។", text: "___ parle khmer.", answer: "Elle", wrong: ["Il", "Ils", "Elles"], why: "«គាត់» ដែលជាស្ត្រីម្នាក់ គឺ elle។" }
  - { id: 3, type: choice, prompt: "អ្នកនិយាយអំពីស្ត្រីបីនាក់ និងបុរសម្នាក់។ ជ្រើសសព្វនាម។", text: "___ sont ici.", answer: "Ils", wrong: ["Elles", "Il", "Elle"], why: "ក្រុមដែលមានទាំងប្រុសទាំងស្រី ប្រើ ils។" }
  - { id: 4, type: choice, prompt: "ក្នុងភាសានិយាយ តើពាក្យណាប្រើជំនួស nous?", answer: "on", wrong: ["vous", "ils", "tu"], why: "ក្នុងភាសានិយាយ on មានន័យថា «យើង»។" }
  - { id: 5, type: typed, prompt: "សរសេរសព្វនាម «ខ្ញុំ»។", text: "___ parle français.", answer: "Je", why: "«ខ្ញុំ» ជាប្រធានគឺ je ទោះនិយាយជាមួយនរណាក៏ដោយ។" }
  - { id: 6, type: typed, prompt: "អ្នកសួរសុខទុក្ខមិត្តជិតស្និទ្ធម្នាក់។ សរសេរសព្វនាម។", text: "___ vas bien ?", answer: "Tu", why: "ជាមួយមិត្តជិតស្និទ្ធម្នាក់ ប្រើ tu។" }
  - { id: 7, type: typed, prompt: "សរសេរសព្វនាម «ពួកគេ» សម្រាប់ក្រុមដែលមានតែស្ត្រី។", text: "___ sont à Paris.", answer: "Elles", why: "ស្ត្រីច្រើននាក់គឺ elles ដែលមាន s នៅខាងចុង។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Elle parle français.", wrong: ["Il parle français.", "On parle français.", "Je parle français."], ipa: ["ɛl paʁl fʁɑ̃sɛ", "il paʁl fʁɑ̃sɛ", "ɔ̃ paʁl fʁɑ̃sɛ", "ʒə paʁl fʁɑ̃sɛ"], why: "ពាក្យ elle បើកមាត់ធំជាង il ហើយសំដៅលើស្ត្រី។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮសព្វនាមមួយណា?", answer: "nous", wrong: ["vous", "tu", "on"], ipa: ["nu", "vu", "ty", "ɔ̃"], why: "nous (យើង) ផ្ដើមដោយសំឡេង n រីឯ vous ផ្ដើមដោយ v។" }
  - { id: 10, type: listen, prompt: "តើនរណាជាអ្នកនិយាយ? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "tu parles", wrong: ["je parle", "il parle", "elle parle"], ipa: ["ty paʁl", "ʒə paʁl", "il paʁl", "ɛl paʁl"], why: "កិរិយាសព្ទឮដូចគ្នាទាំងបួន មានតែ tu ទេដែលប្រាប់ថាជា «ឯង»។" }
