id: g18
kind: grammar
level: A2
title: { km: "កិរិយាសព្ទមាន se", en: "Pronominal verbs", fr: "Les verbes pronominaux" }
body: |
  ខ្មែរថា «រៀបចំបាយ» និង «រៀបចំខ្លួន»។ ពាក្យ «ខ្លួន» នេះ បារាំងប្រើ **se** ដាក់នៅមុខកិរិយាសព្ទ៖ **préparer le repas** និង **se préparer**។ ប៉ុន្តែ **se** ត្រូវប្ដូរតាមប្រធាន។

  | ឯកវចនៈ | ពហុវចនៈ |
  |---|---|
  | **je me lave** | **nous nous lavons** |
  | **tu te laves** | **vous vous lavez** |
  | **il se lave** | **ils se lavent** |

  នៅមុខស្រៈ **me, te, se** ក្លាយជា **m', t', s'**៖ **je m'appelle, il s'habille**។

  ## ន័យបីយ៉ាង
  - «ខ្លួន»៖ **Je me réveille** (ខ្ញុំភ្ញាក់) ខុសពី **Je réveille ma fille** (ខ្ញុំដាស់កូនស្រី)
  - «គ្នា»៖ **Ils s'aiment** (ពួកគេស្រឡាញ់គ្នា)
  - គ្មានន័យពិសេស តែត្រូវមាន៖ **se souvenir** (នឹកចាំ) **se dépêcher** (ប្រញាប់)

  ## ទីតាំង
  សព្វនាមនេះនៅជាប់កិរិយាសព្ទរបស់វា ទាំងក្នុងប្រយោគបដិសេធ (**Je ne me lève pas**) ទាំងនៅមុខទម្រង់ដើម (**Je vais me coucher**)។

  ## កំហុសដែលជួបញឹកញាប់
  កុំទុក **se** ដដែលសម្រាប់គ្រប់ប្រធាន។ ជាមួយផ្នែករាងកាយ ប្រើ **le, la, les** ព្រោះ **me** ប្រាប់ម្ចាស់រួចហើយ៖ **Je me lave les mains**។
phrases:
  - { id: 1, fr: "Je me réveille à six heures.", km: "ខ្ញុំភ្ញាក់នៅម៉ោងប្រាំមួយ។" }
  - { id: 2, fr: "Tu te brosses les dents ?", km: "ឯងកំពុងដុសធ្មេញមែនទេ?" }
  - { id: 3, fr: "Elle s'habille vite.", km: "នាងស្លៀកពាក់លឿន។" }
  - { id: 4, fr: "Nous nous reposons après le déjeuner.", km: "យើងសម្រាកក្រោយបាយថ្ងៃត្រង់។" }
  - { id: 5, fr: "Vous vous souvenez de moi ?", km: "លោកនៅចាំខ្ញុំទេ?" }
  - { id: 6, fr: "Ils se téléphonent chaque soir.", km: "ពួកគេទូរសព្ទរកគ្នារាល់ល្ងាច។" }
  - { id: 7, fr: "Je ne me sens pas bien.", km: "ខ្ញុំមិនស្រួលខ្លួនទេ។", say: { "sens": "sɑ̃" } }
  - { id: 8, fr: "Je vais me laver les mains.", km: "ខ្ញុំទៅលាងដៃ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ឯងក្រោកម៉ោងប៉ុន្មាន?»", text: "Tu ___ lèves à quelle heure ?", answer: "te", wrong: ["se", "me", "toi"], why: "ជាមួយ tu សព្វនាម se ក្លាយជា te។" }
  - { id: 2, type: choice, prompt: "តើ «ខ្ញុំមិនចូលដេកយប់ជ្រៅទេ» ថាម៉េច?", answer: "Je ne me couche pas tard.", wrong: ["Je me ne couche pas tard.", "Je ne couche me pas tard.", "Je ne se couche pas tard."], why: "me នៅជាប់កិរិយាសព្ទ ហើយ ne…pas គៀបទាំងពីរ។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «នាងលាងដៃ»។", text: "Elle se lave ___ mains.", answer: "les", wrong: ["sa", "des", "leurs"], why: "se ប្រាប់ម្ចាស់រួចហើយ ដូច្នេះប្រើ les។" }
  - { id: 4, type: choice, prompt: "តើ «ពួកគេស្រឡាញ់គ្នា» ថាម៉េច?", answer: "Ils s'aiment.", wrong: ["Ils aiment se.", "Ils aiment.", "Ils m'aiment."], why: "se នៅមុខកិរិយាសព្ទពហុវចនៈអាចមានន័យថា «គ្នា»។" }
  - { id: 5, type: typed, prompt: "បំបែកជាបច្ចុប្បន្នកាល ដោយមានសព្វនាម។", text: "Nous ___ (se préparer).", answer: "nous préparons", why: "nous ទីមួយជាប្រធាន nous ទីពីរមានន័យថា «ខ្លួន»។" }
  - { id: 6, type: typed, prompt: "សរសេរសព្វនាម៖ «ខ្ញុំនឹងសម្រាក»។", text: "Je vais ___ reposer.", answer: "me", why: "ទោះនៅមុខទម្រង់ដើម ក៏សព្វនាមត្រូវតាមប្រធាន je ដែរ។" }
  - { id: 7, type: typed, prompt: "បំបែកជាបច្ចុប្បន្នកាល ដោយមានសព្វនាម។", text: "Je ___ (s'habiller).", answer: "m'habille", why: "h មិនអាន ដូច្នេះ me ក្លាយជា m'។" }
  - { id: 8, type: listen, prompt: "តើនរណាភ្ញាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il se réveille.", wrong: ["Il me réveille.", "Il te réveille.", "Il nous réveille."], ipa: ["il sə ʁevɛj", "il mə ʁevɛj", "il tə ʁevɛj", "il nu ʁevɛj"], why: "se ប្រាប់ថាគាត់ភ្ញាក់ខ្លួនឯង មិនមែនដាស់អ្នកផ្សេងទេ។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "vous vous levez", wrong: ["vous vous lavez", "vous levez", "vous lavez"], ipa: ["vu vu ləve", "vu vu lave", "vu ləve", "vu lave"], why: "អ្នកឮ vous ពីរដង និង levez (ក្រោក) មិនមែន lavez (លាង) ទេ។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «ស្អែកយើងជួបគ្នា»។", text: "On ___ retrouve demain.", answer: "se", wrong: ["me", "te", "s'"], why: "on ប្រើ se ដូច il និង elle។" }
