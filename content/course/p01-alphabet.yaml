id: p01
kind: sounds
level: A1
title: { km: "អក្ខរក្រម និងសញ្ញា", en: "Alphabet and accents", fr: "L'alphabet et les accents" }
body: |
  អក្ខរក្រមបារាំងមាន ២៦ តួ គ្មានជើងអក្សរទេ ហើយស្រៈសរសេរក្នុងជួរតែមួយជាមួយព្យញ្ជនៈ។ គេដកឃ្លារវាងពាក្យនីមួយៗ។ អ្នកត្រូវចេះឈ្មោះអក្សរ ព្រោះគេនឹងសុំឱ្យអ្នកប្រកបឈ្មោះខ្លួនឯងជាញឹកញាប់។ ប្រយ័ត្នច្រឡំ **G** នឹង **J** និង **E** នឹង **I**។

  ## សញ្ញាលើអក្សរ
  សញ្ញាទាំងនេះជាផ្នែកនៃអក្ខរាវិរុទ្ធ ដូចធ្មេញកណ្ដុរ ឬបន្តក់របស់យើងដែរ។

  - **é** អានដោយបើកមាត់តិច៖ **un café**
  - **è** និង **ê** អានដោយបើកមាត់ធំជាង៖ **la mère**, **la fête**
  - **ç** អានដូច **s**៖ **un garçon**
  - **à** និង **ù** មិនប្ដូរសំឡេងទេ គ្រាន់តែញែកពាក្យ៖ **ou** (ឬ) និង **où** (ឯណា)

  ## អក្សរដែលអានរួមគ្នា
  | អក្សរ | របៀបអាន | ឧទាហរណ៍ |
  |---|---|---|
  | **ou** | /u/ ស្រួចមាត់ | **la soupe** |
  | **oi** | /wa/ | **le soir** |
  | **au**, **eau** | ដូច **o** | **un cadeau** |
  | **ai** | ដូច **è** | **le lait** |
  | **gn** | ដូចព្យញ្ជនៈ ញ | **la montagne** |

  ## កំហុសដែលជួបញឹកញាប់
  កុំអានអក្សរម្ដងមួយតួ។ **Eau** មានបីតួ ប៉ុន្តែមានសំឡេងតែមួយគត់ គឺ **o**។
phrases:
  - { id: 1, fr: "A, B, C, D", km: "អក្សរទី ១ ដល់ទី ៤", say: { "A": "a", "B": "be", "C": "se", "D": "de" } }
  - { id: 2, fr: "E, F, G, H", km: "អក្សរទី ៥ ដល់ទី ៨", say: { "E": "ø", "F": "ɛf", "G": "ʒe", "H": "aʃ" } }
  - { id: 3, fr: "I, J, K, L", km: "អក្សរទី ៩ ដល់ទី ១២", say: { "I": "i", "J": "ʒi", "K": "ka", "L": "ɛl" } }
  - { id: 4, fr: "M, N, O, P", km: "អក្សរទី ១៣ ដល់ទី ១៦", say: { "M": "ɛm", "N": "ɛn", "O": "o", "P": "pe" } }
  - { id: 5, fr: "Q, R, S, T, U", km: "អក្សរទី ១៧ ដល់ទី ២១", say: { "Q": "ky", "R": "ɛʁ", "S": "ɛs", "T": "te", "U": "y" } }
  - { id: 6, fr: "V, W, X, Y, Z", km: "អក្សរទី ២២ ដល់ទី ២៦", say: { "V": "ve", "W": "dubləve", "X": "iks", "Y": "iɡʁɛk", "Z": "zɛd" } }
  - { id: 7, fr: "un bébé", km: "ទារកម្នាក់" }
  - { id: 8, fr: "la mère", km: "ម្ដាយ" }
  - { id: 9, fr: "la fête", km: "ពិធីបុណ្យ" }
  - { id: 10, fr: "un garçon", km: "ក្មេងប្រុសម្នាក់" }
  - { id: 11, fr: "la soupe", km: "ស៊ុប" }
  - { id: 12, fr: "le soir", km: "ពេលល្ងាច" }
  - { id: 13, fr: "un bateau", km: "ទូកមួយ" }
  - { id: 14, fr: "à gauche", km: "នៅខាងឆ្វេង" }
  - { id: 15, fr: "le lait", km: "ទឹកដោះគោ" }
  - { id: 16, fr: "la montagne", km: "ភ្នំ" }
questions:
  - { id: 1, type: choice, prompt: "តើ eau ក្នុងពាក្យនេះអានដូចអក្សរណា?", text: "un bateau", answer: "o", wrong: ["a", "é", "u"], why: "eau និង au អានជាសំឡេងតែមួយ គឺ o។" }
  - { id: 2, type: choice, prompt: "តើពាក្យណាមានសំឡេងដូចព្យញ្ជនៈ ញ?", answer: "la montagne", wrong: ["un garçon", "la gare", "la banane"], why: "អក្សរ gn អានរួមគ្នាដូចព្យញ្ជនៈ ញ។" }
  - { id: 3, type: choice, prompt: "តើ ç ក្នុងពាក្យនេះអានដូចអក្សរណា?", text: "un garçon", answer: "s", wrong: ["k", "g", "j"], why: "កន្ទុយក្រោមអក្សរ c ធ្វើឱ្យវាអានជា s។" }
  - { id: 4, type: choice, prompt: "តើពាក្យ «ម្ដាយ» សរសេរបែបណាទើបត្រូវ?", answer: "la mère", wrong: ["la mére", "la mere", "la meré"], why: "mère សរសេរដោយ è ដែលអានបើកមាត់ធំ។" }
  - { id: 5, type: typed, prompt: "សរសេរពាក្យ «ពេលល្ងាច» ដែលមានបួនតួអក្សរ។", text: "le ___", answer: "soir", why: "សំឡេង /wa/ ក្នុង soir សរសេរ oi។" }
  - { id: 6, type: typed, prompt: "សរសេរពាក្យ «ស៊ុប» ជាភាសាបារាំង។", text: "la ___", answer: "soupe", why: "សំឡេង /u/ សរសេរដោយអក្សរពីរតួ គឺ ou។" }
  - { id: 7, type: listen, prompt: "តើអ្នកឮឈ្មោះអក្សរណា?", answer: "J", wrong: ["G", "I", "Z"], ipa: ["ʒi", "ʒe", "i", "zɛd"], say: { "J": "ʒi" }, why: "ឈ្មោះអក្សរ J បញ្ចប់ដោយសំឡេង i រីឯ G បញ្ចប់ដោយ é។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮឈ្មោះស្រៈណា?", answer: "I", wrong: ["E", "A", "U"], ipa: ["i", "ø", "a", "y"], say: { "I": "i" }, why: "អក្សរ I អានដោយញញឹម ដូចស្រៈចុងពាក្យ taxi។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "moi", wrong: ["mais", "mou", "ma"], ipa: ["mwa", "mɛ", "mu", "ma"], say: { "moi": "mwa" }, why: "អ្នកឮសំឡេង /wa/ ដែលសរសេរ oi។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "le lait", wrong: ["le loup", "le lit", "le lot"], ipa: ["lə lɛ", "lə lu", "lə li", "lə lo"], say: { "lait": "lɛ" }, why: "ai ក្នុង lait អានដូច è ហើយ t ខាងចុងមិនអានទេ។" }
