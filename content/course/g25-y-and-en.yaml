id: g25
kind: grammar
level: A2
title: { km: "សព្វនាម y និង en", en: "Y and en", fr: "Y et en" }
body: |
  «ទៅផ្សារទេ?» «ទៅ»។ «មានកូនប៉ុន្មាន?» «មានពីរ»។ ខ្មែរលុបពាក្យដែលដឹងរួចចោល។ បារាំងត្រូវទុកពាក្យខ្លីមួយជំនួស នៅមុខកិរិយាសព្ទ៖ **J'y vais. J'en ai deux.**

  | សព្វនាម | ជំនួស | ឧទាហរណ៍ |
  |---|---|---|
  | **y** | កន្លែងដែលទៅ ឬនៅ | **J'y habite** |
  | **y** | **à** និងរឿងអ្វីមួយ | **J'y pense** |
  | **en** | **du, de la, des** និងនាម | **J'en veux** |
  | **en** | **de** និងរឿង ឬកន្លែង | **J'en parle** |

  ## ជាមួយចំនួន
  **En** ជំនួសតែនាមប៉ុណ្ណោះ។ ចំនួននៅក្រោយកិរិយាសព្ទដដែល ដូចភាសាខ្មែរ៖ **J'en prends un kilo. J'en ai beaucoup. J'en ai une.**

  ## ទីតាំង
  ដូចសព្វនាមកម្មបទដទៃទៀត៖ **Je n'y vais pas. J'en ai acheté. Je vais y aller.** ក្នុងឃ្លា **il y a** ពាក្យ **en** នៅក្រោយ **y**៖ **Il y en a trois**។

  ## កំហុសដែលជួបញឹកញាប់
  **Je vais** តែឯងមិនទាន់ជាប្រយោគពេញលេញទេ។ «ខ្ញុំទៅហើយ» ត្រូវនិយាយថា **J'y vais**។ សម្រាប់មនុស្ស គេប្រើសព្វនាមសង្កត់វិញ៖ **Je pense à elle**។
phrases:
  - { id: 1, fr: "Tu vas au marché ? Oui, j'y vais.", km: "ឯងទៅផ្សារមែនទេ? មែន ខ្ញុំទៅ។" }
  - { id: 2, fr: "J'aime Lyon. Ma sœur y habite.", km: "ខ្ញុំចូលចិត្តលីយ៉ុង។ បងស្រីខ្ញុំរស់នៅទីនោះ។" }
  - { id: 3, fr: "On y va ?", km: "តោះទៅ?" }
  - { id: 4, fr: "C'est une bonne idée, je vais y réfléchir.", km: "គំនិតល្អ ខ្ញុំនឹងគិតពីរឿងនេះ។" }
  - { id: 5, fr: "Il reste du riz. Tu en veux ?", km: "នៅសល់បាយ។ ឯងយកទេ?" }
  - { id: 6, fr: "Des enfants ? J'en ai deux.", km: "កូនឬ? ខ្ញុំមានពីរនាក់។" }
  - { id: 7, fr: "Désolé, il n'y en a pas.", km: "សុំទោស អត់មានទេ។" }
  - { id: 8, fr: "Garde ce stylo, je n'en ai pas besoin.", km: "ទុកប៊ិចនេះទៅ ខ្ញុំមិនត្រូវការទេ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសសព្វនាមជំនួស à Paris។", text: "Elle travaille à Paris ? Oui, elle ___ travaille.", answer: "y", wrong: ["en", "le", "lui"], why: "y ជំនួសកន្លែងដែលនៅ ឬទៅ។" }
  - { id: 2, type: choice, prompt: "ជ្រើសសព្វនាមជំនួស du café។", text: "Il boit du café ? Oui, il ___ boit beaucoup.", answer: "en", wrong: ["y", "lui", "du"], why: "en ជំនួសនាមដែលមាន du នៅខាងមុខ។" }
  - { id: 3, type: choice, prompt: "ឆ្លើយថា «ខ្ញុំមានបីនាក់»។", text: "Tu as combien de frères ?", answer: "J'en ai trois.", wrong: ["J'ai trois.", "Je les ai trois.", "J'ai en trois."], why: "en ជំនួស frères ហើយចំនួននៅក្រោយកិរិយាសព្ទ។" }
  - { id: 4, type: choice, prompt: "ឆ្លើយថា «មាន»។", text: "Il y a du pain ?", answer: "Oui, il y en a.", wrong: ["Oui, il en y a.", "Oui, il y a en.", "Oui, il y le a."], why: "y មកមុន en ហើយទាំងពីរនៅមុខកិរិយាសព្ទ។" }
  - { id: 5, type: typed, prompt: "សរសេរ y ឬ en។", text: "Il parle de son travail ? Oui, il ___ parle souvent.", answer: "en", why: "parler de និងរឿងអ្វីមួយ ជំនួសដោយ en។" }
  - { id: 6, type: typed, prompt: "សរសេរ y ឬ en។", text: "Vous pensez à l'examen ? Oui, nous ___ pensons.", answer: "y", why: "penser à និងរឿងអ្វីមួយ ជំនួសដោយ y។" }
  - { id: 7, type: typed, prompt: "សរសេរសព្វនាមជំនួស à la banque។", text: "Je dois ___ aller demain.", answer: "y", why: "y ជំនួសកន្លែង ហើយនៅមុខទម្រង់ដើម aller។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "J'en veux.", wrong: ["Je veux.", "J'y vais.", "Je le veux."], ipa: ["ʒɑ̃ vø", "ʒə vø", "ʒi vɛ", "ʒə lə vø"], why: "ស្រៈច្រមុះនៅដើមគឺ en៖ «ខ្ញុំចង់បានខ្លះ»។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Il y en a deux.", wrong: ["Il en a deux.", "Il y en a douze.", "Ils en ont deux."], ipa: ["il j ɑ̃ n‿a dø", "il ɑ̃ n‿a dø", "il j ɑ̃ n‿a duz", "il z‿ɑ̃ n‿ɔ̃ dø"], why: "il y en a deux គឺ «មានពីរ» រីឯ il en a deux គឺ «គាត់មានពីរ»។" }
  - { id: 10, type: choice, prompt: "តើ «ខ្ញុំមិនទៅទីនោះទេ» ថាម៉េច?", answer: "Je n'y vais pas.", wrong: ["Je ne vais pas y.", "J'y ne vais pas.", "Je n'en vais pas."], why: "y នៅចន្លោះ ne និងកិរិយាសព្ទ។" }
