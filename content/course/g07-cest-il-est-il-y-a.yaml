id: g07
kind: grammar
level: A1
title: { km: "«នេះជា» និង «មាន»", en: "C'est, il est, il y a", fr: "C'est, il est, il y a" }
body: |
  ពាក្យ «មាន» របស់ខ្មែរធ្វើការពីរ។ ក្នុង «ខ្ញុំមានឡាន» វាប្រាប់ម្ចាស់ គឺ **avoir**។ ក្នុង «មានឡាននៅមុខផ្ទះ» វាប្រាប់ថាអ្វីមួយនៅទីនោះ គឺ **il y a**។

  | ឃ្លា | ន័យ | ពាក្យបន្ទាប់ |
  |---|---|---|
  | **il y a** | មាន | នាម |
  | **c'est** | នេះជា | ឈ្មោះ ឬនាមមានពាក្យនាំមុខ |
  | **il est, elle est** | គាត់ (ជា) | គុណនាម ឬមុខរបរ |

  ## ប្រាប់ថាមានអ្វី
  **Il y a** មិនប្ដូរតាមចំនួនទេ៖ **Il y a un taxi, il y a des taxis**។ ពាក្យ **il** នៅទីនេះមិនសំដៅលើនរណាឡើយ។

  ## ណែនាំសិន រួចពិពណ៌នា
  ប្រើ **c'est** ដើម្បីប្រាប់ថាជានរណា ឬជាអ្វី រួចប្រើ **il est** ឬ **elle est** ដើម្បីពិពណ៌នា៖ **C'est Paul. C'est un ami. Il est médecin.** បើច្រើន ប្រើ **ce sont**៖ **Ce sont des amis**។

  **C'est** ក៏ប្រើសម្រាប់បញ្ចេញមតិខ្លីៗដែរ៖ **C'est bon !** (ឆ្ងាញ់!)

  ## កំហុសដែលជួបញឹកញាប់
  កុំដាក់ **un** ក្រោយ **il est** ពេលប្រាប់មុខរបរ។ ត្រូវជ្រើសយកមួយ៖ **Il est médecin** ឬ **C'est un médecin**។ ហើយកុំភ្លេច **y**៖ **Il a un problème** គឺ «គាត់មានបញ្ហា» រីឯ **Il y a un problème** គឺ «មានបញ្ហា»។
phrases:
  - { id: 1, fr: "Il y a un marché ici.", km: "នៅទីនេះមានផ្សារមួយ។" }
  - { id: 2, fr: "Il y a des taxis devant l'hôtel.", km: "មានតាក់ស៊ីនៅមុខសណ្ឋាគារ។" }
  - { id: 3, fr: "Il y a un problème.", km: "មានបញ្ហាមួយ។" }
  - { id: 4, fr: "C'est Paul. Il est professeur.", km: "នេះគឺប៉ូល។ គាត់ជាគ្រូបង្រៀន។" }
  - { id: 5, fr: "C'est une amie. Elle est française.", km: "នេះជាមិត្តម្នាក់។ នាងជាជនជាតិបារាំង។" }
  - { id: 6, fr: "Ce sont des mangues.", km: "ទាំងនេះជាផ្លែស្វាយ។" }
  - { id: 7, fr: "C'est très bon !", km: "ឆ្ងាញ់ណាស់!" }
  - { id: 8, fr: "C'est un temple. Il est magnifique.", km: "នេះជាប្រាសាទមួយ។ វាស្អាតអស្ចារ្យ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «មានឆ្មាមួយនៅក្នុងផ្ទះ»។", text: "___ un chat dans la maison.", answer: "Il y a", wrong: ["Avoir", "Ce sont", "Elle est"], why: "«មាន» ដែលគ្មានម្ចាស់ គឺ il y a។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «នេះគឺម៉ារី។ គាត់ជាពេទ្យធ្មេញ»។", text: "C'est Marie. ___ dentiste.", answer: "Elle est", wrong: ["C'est", "Il y a", "Elle a"], why: "មុខរបរដែលគ្មានពាក្យនាំមុខ ប្រើជាមួយ elle est។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ទាំងនេះជាកាដូ»។", text: "___ des cadeaux.", answer: "Ce sont", wrong: ["Elle est", "Ils ont", "Ce est"], why: "ពហុវចនៈរបស់ c'est គឺ ce sont។" }
  - { id: 4, type: choice, prompt: "តើប្រយោគណាមានន័យថា «គាត់មានម៉ូតូមួយ»?", answer: "Il a une moto.", wrong: ["Il y a une moto.", "C'est une moto.", "Il est à moto."], why: "«មាន» ដែលមានម្ចាស់ គឺ avoir៖ il a។" }
  - { id: 5, type: typed, prompt: "បំពេញដោយបីពាក្យ៖ «នៅទីនេះមានសាលាពីរ»។", text: "Ici, ___ deux écoles.", answer: "il y a", why: "il y a នៅដដែល ទោះនាមជាពហុវចនៈក៏ដោយ។" }
  - { id: 6, type: typed, prompt: "សរសេរ c'est ឬ il est។", text: "___ le vélo de Dara.", answer: "C'est", why: "នៅមុខនាមដែលមានពាក្យនាំមុខ ប្រើ c'est។" }
  - { id: 7, type: typed, prompt: "សរសេរ c'est ឬ il est។", text: "Voici Paul. ___ étudiant.", answer: "Il est", why: "étudiant គ្មានពាក្យនាំមុខ ហើយពិពណ៌នាប៉ូល ដូច្នេះប្រើ il est។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Il y a un problème.", wrong: ["Il a un problème.", "C'est un problème.", "Elle a un problème."], ipa: ["il j a œ̃ pʁɔblɛm", "il a œ̃ pʁɔblɛm", "sɛ t‿œ̃ pʁɔblɛm", "ɛl a œ̃ pʁɔblɛm"], why: "សំឡេង y នៅកណ្ដាលញែក il y a ពី il a។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Ce sont des amis.", wrong: ["C'est un ami.", "Ils ont des amis.", "Ils sont amis."], ipa: ["sə sɔ̃ de z‿ami", "sɛ t‿œ̃ n‿ami", "il z‿ɔ̃ de z‿ami", "il sɔ̃ t‿ami"], why: "ce sont ប្រើសម្រាប់ណែនាំមនុស្សច្រើននាក់។" }
  - { id: 10, type: choice, prompt: "អ្នកភ្លក់ម្ហូប ហើយសរសើរថា «ឆ្ងាញ់!»។ តើថាម៉េច?", answer: "C'est bon !", wrong: ["Il y a bon !", "Ce sont bon !", "Est bon !"], why: "មតិខ្លីៗប្រើ c'est និងគុណនាម។" }
