id: g40
kind: grammar
level: B1
title: { km: "ហេតុ ផល បំណង ភាពផ្ទុយ", en: "Linking ideas", fr: "Relier ses idées" }
body: |
  ពាក្យ «ដោយសារ» អាចនៅមុខនាម ឬមុខប្រយោគទាំងមូលក៏បាន។ ក្នុងភាសាបារាំង ឈ្នាប់នីមួយៗកំណត់ថាអ្វីត្រូវមកបន្ទាប់។ អ្នកត្រូវការពាក្យទាំងនេះ ដើម្បីបញ្ចេញមតិ និងសរសេរលិខិត។

  ## មូលហេតុ
  | ពាក្យ | ន័យ | បន្តដោយ |
  |---|---|---|
  | **parce que, car** | ព្រោះ | ប្រយោគ |
  | **comme** | ដោយ (នៅដើម) | ប្រយោគ |
  | **à cause de** | ដោយសារ (មិនល្អ) | នាម |
  | **grâce à** | ដោយសារ (ល្អ) | នាម |

  ## លទ្ធផល
  **Donc** និង **alors** គឺ «ដូច្នេះ»។ **C'est pourquoi** គឺ «ហេតុនេះហើយទើប»។ ក្នុងលិខិតផ្លូវការ គេសរសេរ **par conséquent** (អាស្រ័យហេតុនេះ)។

  ## គោលបំណង
  «ដើម្បី» គឺ **pour** ឬ **afin de** និងទម្រង់ដើម។ «ដើម្បីឱ្យ» គឺ **pour que** ឬ **afin que** និង **subjonctif**។

  ## ភាពផ្ទុយគ្នា
  - **mais** (ប៉ុន្តែ) និង **pourtant** (បែរជា)
  - **alors que** (រីឯ) សម្រាប់ប្រៀបរឿងពីរ
  - **malgré** (ទោះបី) និងនាម
  - **bien que** (ទោះបី) និង **subjonctif**
  - **même si** (ទោះបី) និងកាលធម្មតា

  ## កំហុសដែលជួបញឹកញាប់
  ខ្មែរប្រើឈ្នាប់ជាគូ៖ «ទោះបី… ក៏ប៉ុន្តែ…»។ បារាំងប្រើតែមួយ។ បើមាន **bien que** ហើយ កុំថែម **mais**៖ **Bien qu'il soit malade, il travaille**។ ហើយពេលអរគុណគេ កុំថា **à cause de vous** ព្រោះស្ដាប់ទៅដូចបន្ទោស។
phrases:
  - { id: 1, fr: "Le vol est annulé à cause de l'orage.", km: "ជើងហោះហើរត្រូវលុបចោល ដោយសារភ្លៀងផ្គរ។" }
  - { id: 2, fr: "J'ai trouvé ce travail grâce à vous.", km: "ខ្ញុំរកបានការងារនេះ ដោយសារលោកជួយ។" }
  - { id: 3, fr: "Comme il était tard, nous sommes rentrés.", km: "ដោយយប់ជ្រៅហើយ យើងក៏ត្រឡប់ទៅផ្ទះ។" }
  - { id: 4, fr: "Le loyer a augmenté, c'est pourquoi je déménage.", km: "ថ្លៃជួលឡើង ហេតុនេះហើយទើបខ្ញុំរើផ្ទះ។" }
  - { id: 5, fr: "J'apprends le français afin d'étudier en France.", km: "ខ្ញុំរៀនភាសាបារាំង ដើម្បីទៅសិក្សានៅប្រទេសបារាំង។" }
  - { id: 6, fr: "Ils travaillent dur pour que leurs enfants réussissent.", km: "ពួកគាត់ខំធ្វើការ ដើម្បីឱ្យកូនៗបានជោគជ័យ។" }
  - { id: 7, fr: "Bien que ce soit difficile, je continue.", km: "ទោះបីពិបាក ក៏ខ្ញុំនៅតែបន្ត។" }
  - { id: 8, fr: "Malgré la distance, nous restons proches.", km: "ទោះនៅឆ្ងាយពីគ្នា ក៏យើងនៅតែជិតស្និទ្ធ។" }
questions:
  - { id: 1, type: choice, prompt: "អ្នកអរគុណមិត្តដែលបានជួយ។ ជ្រើសឈ្នាប់។", text: "J'ai réussi ___ ton aide.", answer: "grâce à", wrong: ["malgré", "parce que", "afin de"], why: "មូលហេតុល្អដែលជានាម ប្រើ grâce à។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ទោះភ្លៀងក៏យើងចេញក្រៅដែរ»។", text: "Nous sortons ___ la pluie.", answer: "malgré", wrong: ["bien que", "même si", "pourtant"], why: "នៅមុខនាម «ទោះបី» គឺ malgré។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ឡានខ្ញុំខូច ដូច្នេះខ្ញុំដើរ»។", text: "Ma voiture est en panne, ___ je marche.", answer: "donc", wrong: ["car", "pourtant", "parce que"], why: "ការដើរជាលទ្ធផល ដូច្នេះប្រើ donc។" }
  - { id: 4, type: choice, prompt: "តើ «ទោះបីគាត់ឈឺ ក៏គាត់ធ្វើការដែរ» ថាម៉េច?", answer: "Bien qu'il soit malade, il travaille.", wrong: ["Bien qu'il soit malade, mais il travaille.", "Malgré il est malade, il travaille.", "Même s'il soit malade, il travaille."], why: "bien que ប្រើ subjonctif ហើយមិនត្រូវការ mais ទៀតទេ។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «ខ្ញុំមកយឺតដោយសារកូដកម្ម»។", text: "Je suis en retard à ___ de la grève.", answer: "cause", why: "មូលហេតុមិនល្អដែលជានាម ប្រើ à cause de។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទឱ្យត្រូវនឹងឈ្នាប់។", text: "Je te laisse la clé pour que tu ___ (pouvoir) entrer.", answer: "puisses", why: "pour que (ដើម្បីឱ្យ) ទាមទារ subjonctif។" }
  - { id: 7, type: typed, prompt: "សរសេរ comme, donc ឬ malgré។", text: "___ il faisait froid, j'ai mis un manteau.", answer: "Comme", why: "មូលហេតុដែលនៅដើមប្រយោគ នាំដោយ comme។" }
  - { id: 8, type: listen, prompt: "ហេតុ ឬបំណង? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "pour qu'il comprenne", wrong: ["parce qu'il comprend", "bien qu'il comprenne", "pourtant il comprend"], ipa: ["puʁ kil kɔ̃pʁɛn", "paʁs kil kɔ̃pʁɑ̃", "bjɛ̃ kil kɔ̃pʁɛn", "puʁtɑ̃ il kɔ̃pʁɑ̃"], why: "pour qu'il comprenne គឺ «ដើម្បីឱ្យគាត់យល់»។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ឈ្នាប់។ តើអ្នកឮប្រយោគណា?", answer: "Je sors même s'il pleut.", wrong: ["Je sors sauf s'il pleut.", "Je sors parce qu'il pleut.", "Je sors alors qu'il pleut."], ipa: ["ʒə sɔʁ mɛm sil plø", "ʒə sɔʁ sof sil plø", "ʒə sɔʁ paʁs kil plø", "ʒə sɔʁ alɔʁ kil plø"], why: "même s'il pleut គឺ «ទោះបីភ្លៀងក៏ដោយ»។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «ខ្ញុំសន្សំលុយដើម្បីទិញផ្ទះ»។", text: "J'économise ___ acheter une maison.", answer: "pour", wrong: ["pour que", "afin que", "parce que"], why: "នៅមុខទម្រង់ដើម «ដើម្បី» គឺ pour ដោយគ្មាន que។" }
