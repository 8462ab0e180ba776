id: g23
kind: grammar
level: A2
title: { km: "សព្វនាមកម្មបទផ្ទាល់", en: "Direct object pronouns", fr: "Les pronoms directs" }
body: |
  «ស្គាល់ប៉ូលទេ?» ខ្មែរឆ្លើយ «ស្គាល់» ឬ «ខ្ញុំស្គាល់គាត់»។ បារាំងមិនលុបកម្មបទចោលទេ ហើយដាក់វានៅមុខកិរិយាសព្ទ៖ **Je le connais** តាមលំដាប់ «ខ្ញុំ គាត់ ស្គាល់»។

  | ប្រធាន | កម្មបទ | ន័យ |
  |---|---|---|
  | **je** | **me** | ខ្ញុំ |
  | **tu** | **te** | ឯង |
  | **il** | **le** | គាត់ វា (ប្រុស) |
  | **elle** | **la** | គាត់ វា (ស្រី) |
  | **nous** | **nous** | យើង |
  | **vous** | **vous** | លោក អ្នក |
  | **ils, elles** | **les** | ពួកគេ ពួកវា |

  នៅមុខស្រៈ **me, te, le, la** ក្លាយជា **m', t', l'**៖ **Je t'aime**។

  ## មនុស្សក៏បាន របស់ក៏បាន
  **Le, la, les** ជំនួសនាមដែលនៅជាប់កិរិយាសព្ទដោយគ្មានធ្នាក់៖ **Je prends la valise** ក្លាយជា **Je la prends**។

  ## ទីតាំង
  - បដិសេធ៖ **Je ne le vois pas**
  - អតីតកាល នៅមុខ **avoir**៖ **Je l'ai vu**
  - មានកិរិយាសព្ទពីរ នៅមុខទម្រង់ដើម៖ **Je vais le voir**
  - ប្រាប់ឱ្យធ្វើ នៅខាងក្រោយ៖ **Prends-le ! Aide-moi !**

  ## កំហុសដែលជួបញឹកញាប់
  «គាត់» ជាប្រធានក៏បាន ជាកម្មបទក៏បាន ប៉ុន្តែ **il** ជាប្រធានតែមួយមុខ។ កុំដាក់ **il** ក្រោយកិរិយាសព្ទតាមលំដាប់ខ្មែរ។
phrases:
  - { id: 1, fr: "Paul ? Je le connais bien.", km: "ប៉ូលឬ? ខ្ញុំស្គាល់គាត់ច្បាស់។" }
  - { id: 2, fr: "Cette robe est jolie, je la prends.", km: "រ៉ូបនេះស្អាត ខ្ញុំយក។" }
  - { id: 3, fr: "Mes parents, je les appelle chaque dimanche.", km: "ឪពុកម្ដាយខ្ញុំ ខ្ញុំទូរសព្ទទៅពួកគាត់រាល់ថ្ងៃអាទិត្យ។" }
  - { id: 4, fr: "Tu m'entends ?", km: "ឯងឮខ្ញុំទេ?" }
  - { id: 5, fr: "Où est ma clé ? Je ne la trouve pas.", km: "កូនសោខ្ញុំនៅឯណា? ខ្ញុំរកមិនឃើញទេ។" }
  - { id: 6, fr: "Ce film, je l'ai déjà vu.", km: "រឿងនេះ ខ្ញុំមើលរួចហើយ។" }
  - { id: 7, fr: "Je vais vous aider.", km: "ខ្ញុំនឹងជួយលោក។" }
  - { id: 8, fr: "Attends-moi devant la gare.", km: "ចាំខ្ញុំនៅមុខស្ថានីយ។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ខ្ញុំឃើញគាត់ (ប្រុស)» ថាម៉េច?", answer: "Je le vois.", wrong: ["Je vois il.", "Je vois le.", "Je il vois."], why: "កម្មបទ «គាត់» គឺ le ហើយនៅមុខកិរិយាសព្ទ។" }
  - { id: 2, type: choice, prompt: "ជ្រើសសព្វនាមជំនួស Marie។", text: "Tu connais Marie ? Oui, je ___ connais.", answer: "la", wrong: ["le", "elle", "les"], why: "ម៉ារីជាស្ត្រីម្នាក់ ហើយជាកម្មបទផ្ទាល់ ដូច្នេះប្រើ la។" }
  - { id: 3, type: choice, prompt: "តើ «ខ្ញុំនឹងទិញវា» ថាម៉េច?", answer: "Je vais l'acheter.", wrong: ["Je le vais acheter.", "Je vais acheter le.", "Je vais le acheter."], why: "សព្វនាមនៅមុខទម្រង់ដើម ហើយក្លាយជា l' នៅមុខស្រៈ។" }
  - { id: 4, type: choice, prompt: "តើ «ខ្ញុំមិនបានឃើញគាត់ទេ» ថាម៉េច?", answer: "Je ne l'ai pas vu.", wrong: ["Je n'ai pas le vu.", "Je le n'ai pas vu.", "Je n'ai le pas vu."], why: "នៅ passé composé សព្វនាមនៅជាប់មុខ avoir។" }
  - { id: 5, type: typed, prompt: "សរសេរសព្វនាមជំនួស tes lunettes (វ៉ែនតា)។", text: "Tu cherches tes lunettes ? Oui, je ___ cherche.", answer: "les", why: "lunettes ជាពហុវចនៈ ដូច្នេះប្រើ les។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «នាងមើលមកខ្ញុំ»។", text: "Elle ___ regarde.", answer: "me", why: "«ខ្ញុំ» ជាកម្មបទនៅមុខកិរិយាសព្ទ គឺ me។" }
  - { id: 7, type: typed, prompt: "សរសេរសព្វនាមជំនួស ce train។", text: "Ce train ? Nous ___ prenons chaque jour.", answer: "le", why: "train ជាភេទប្រុសឯកវចនៈ ដូច្នេះប្រើ le។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់សព្វនាម។ តើអ្នកឮអ្វី?", answer: "Je les prends.", wrong: ["Je le prends.", "Je la prends.", "Je prends."], ipa: ["ʒə le pʁɑ̃", "ʒə lə pʁɑ̃", "ʒə la pʁɑ̃", "ʒə pʁɑ̃"], why: "les ប្រាប់ថាយករបស់ច្រើន។" }
  - { id: 9, type: listen, prompt: "តើគាត់រង់ចាំនរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il t'attend.", wrong: ["Il m'attend.", "Il nous attend.", "Il les attend."], ipa: ["il tatɑ̃", "il matɑ̃", "il nu z‿atɑ̃", "il le z‿atɑ̃"], why: "សំឡេង t នៅមុខ attend គឺ te៖ គាត់ចាំឯង។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «សូមជួយខ្ញុំ»។", text: "Aidez-___, s'il vous plaît.", answer: "moi", wrong: ["me", "je", "mon"], why: "ក្រោយទម្រង់បញ្ជា me ក្លាយជា moi។" }
