id: c11
kind: conversation
level: A1
title: { km: "ធ្វើដំណើរក្នុងក្រុង", en: "Bus, metro, taxi", fr: "Bus, métro, taxi" }
speakers:
  a: { name: "Sophea", km: "អ្នកដំណើរ" }
  b: { name: "L'agent", km: "អ្នកលក់សំបុត្រ" }
body: |
  ពាក្យ «ជិះ» សម្រាប់ឡានក្រុង រថភ្លើង ឬតាក់ស៊ី គឺ **prendre**៖ **Je prends le bus**។ ដើម្បីប្រាប់មធ្យោបាយ ប្រើ **en** បើយើងចូលអង្គុយខាងក្នុង (**en bus, en taxi, en tuk-tuk**) និង **à** បើជិះពីលើ ឬដើរ (**à vélo, à moto, à pied**)។

  ទិញសំបុត្រហើយ ត្រូវ **valider** គឺដាក់វាលើម៉ាស៊ីនរាល់ពេលឡើងជិះ។ បើភ្លេច អ្នកអាចត្រូវពិន័យ ទោះមានសំបុត្រក្នុងដៃក៏ដោយ។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour. Pour aller à l'hôpital, s'il vous plaît ?", km: "ជម្រាបសួរ។ តើទៅមន្ទីរពេទ្យត្រូវជិះអ្វីដែរ?" }
  - { id: 2, speaker: b, fr: "Vous prenez le métro, ligne quatre.", km: "អ្នកស្រីជិះរថភ្លើងក្រោមដី ខ្សែលេខបួន។" }
  - { id: 3, speaker: a, fr: "C'est direct ?", km: "ទៅដល់តែម្ដងមែនទេ?" }
  - { id: 4, speaker: b, fr: "Non, il faut changer à la gare du Nord.", km: "ទេ ត្រូវប្ដូរខ្សែនៅស្ថានីយ Gare du Nord។" }
  - { id: 5, speaker: a, fr: "Il y a aussi un bus ?", km: "មានឡានក្រុងដែរទេ?", say: { "bus": "bys" } }
  - { id: 6, speaker: b, fr: "Oui, le trente-huit. L'arrêt est devant la station.", km: "មាន លេខសាមសិបប្រាំបី។ ចំណតនៅមុខស្ថានីយនេះ។" }
  - { id: 7, speaker: a, fr: "Je dois descendre où ?", km: "តើខ្ញុំត្រូវចុះនៅឯណា?" }
  - { id: 8, speaker: b, fr: "Au terminus. C'est le dernier arrêt.", km: "នៅចុងខ្សែ គឺចំណតចុងក្រោយ។", say: { "terminus": "tɛʁminys" } }
  - { id: 9, speaker: a, fr: "Alors, deux tickets, s'il vous plaît.", km: "អ៊ីចឹង សុំសំបុត្រពីរ។" }
  - { id: 10, speaker: b, fr: "Voilà. Il faut valider votre ticket à chaque voyage.", km: "នេះបាទ។ ត្រូវស្កេនសំបុត្ររាល់ពេលជិះ។" }
  - { id: 11, speaker: a, fr: "Et le soir, où est-ce que je peux trouver un taxi ?", km: "ចុះពេលល្ងាច តើខ្ញុំអាចរកតាក់ស៊ីបាននៅឯណា?" }
  - { id: 12, speaker: b, fr: "Devant l'hôpital. La course coûte environ vingt euros.", km: "នៅមុខមន្ទីរពេទ្យ។ មួយជើងថ្លៃប្រហែលម្ភៃអឺរ៉ូ។" }
  - { id: 13, speaker: a, fr: "Au Cambodge, je prends un tuk-tuk pour deux dollars !", km: "នៅកម្ពុជា ខ្ញុំជិះតុកតុកអស់តែពីរដុល្លារទេ!", say: { "tuk-tuk": "tuktuk" } }
  - { id: 14, speaker: b, fr: "Quelle chance ! Attention, votre bus arrive.", km: "សំណាងម្ល៉េះ! នែ ឡានក្រុងអ្នកស្រីមកដល់ហើយ។", say: { "bus": "bys" } }
  - { id: 15, speaker: a, fr: "Merci, j'y vais !", km: "អរគុណ ខ្ញុំទៅហើយ!" }
keywords:
  - { id: 21, fr: "le métro", km: "រថភ្លើងក្រោមដី" }
  - { id: 22, fr: "un arrêt", km: "ចំណត" }
  - { id: 23, fr: "une ligne", km: "ខ្សែរត់" }
  - { id: 24, fr: "un ticket", km: "សំបុត្រជិះក្នុងក្រុង" }
  - { id: 25, fr: "descendre", km: "ចុះ" }
