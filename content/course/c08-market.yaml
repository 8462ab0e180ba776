id: c08
kind: conversation
level: A1
title: { km: "ផ្សារ និងផ្សារទំនើប", en: "Market and supermarket", fr: "Faire les courses" }
speakers:
  a: { name: "Sophea", km: "អតិថិជន" }
  b: { name: "Le marchand", km: "អ្នកលក់បន្លែ" }
body: |
  នៅផ្សារបារាំង គេមិនតថ្លៃម្ហូបអាហារទេ។ តម្លៃមានសរសេរលើផ្លាក៖ **le kilo** (ក្នុងមួយគីឡូ) **la pièce** (ក្នុងមួយផ្លែ) ឬ **la botte** (ក្នុងមួយបាច់)។ មុននឹងចាប់រើសផ្លែឈើដោយខ្លួនឯង គួរសួរអ្នកលក់សិន។

  នៅផ្សារទំនើបខ្លះ អ្នកត្រូវថ្លឹងបន្លែខ្លួនឯង មុនទៅ **la caisse** (កន្លែងគិតលុយ)។ គួរយកថង់ទៅតាមខ្លួន ព្រោះថង់នៅទីនោះត្រូវទិញ។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour ! C'est à qui le tour ?", km: "ជម្រាបសួរ! ដល់វេនអ្នកណាហើយ?" }
  - { id: 2, speaker: a, fr: "À moi. Je voudrais un kilo de tomates.", km: "វេនខ្ញុំ។ ខ្ញុំសុំប៉េងប៉ោះមួយគីឡូ។" }
  - { id: 3, speaker: b, fr: "Voilà. Autre chose ?", km: "នេះបាទ។ យកអ្វីទៀតទេ?" }
  - { id: 4, speaker: a, fr: "Combien coûtent les mangues ?", km: "ស្វាយថ្លៃប៉ុន្មាន?" }
  - { id: 5, speaker: b, fr: "Trois euros la pièce. Elles sont bien mûres.", km: "មួយផ្លែបីអឺរ៉ូ។ ទុំល្អណាស់។" }
  - { id: 6, speaker: a, fr: "C'est un peu cher. Et les pommes ?", km: "ថ្លៃបន្តិចហើយ។ ចុះផ្លែប៉ោមវិញ?" }
  - { id: 7, speaker: b, fr: "Deux euros le kilo.", km: "មួយគីឡូពីរអឺរ៉ូ។" }
  - { id: 8, speaker: a, fr: "Alors, cinq cents grammes de pommes et une botte de menthe.", km: "អ៊ីចឹង យកប៉ោមកន្លះគីឡូ និងជីអង្កាមមួយបាច់។" }
  - { id: 9, speaker: b, fr: "Vous avez un sac ?", km: "អ្នកស្រីមានថង់ទេ?" }
  - { id: 10, speaker: a, fr: "Oui. Je cherche aussi du riz et de la sauce de poisson.", km: "ចាសមាន។ ខ្ញុំរកទិញអង្ករ និងទឹកត្រីផងដែរ។" }
  - { id: 11, speaker: b, fr: "Pour ça, il y a le supermarché, juste en face.", km: "របស់ទាំងនោះមាននៅផ្សារទំនើបទល់មុខនេះ។" }
  - { id: 12, speaker: a, fr: "C'est dans quel rayon ?", km: "នៅផ្នែកណាដែរ?" }
  - { id: 13, speaker: b, fr: "Au rayon asiatique, près de la caisse.", km: "នៅផ្នែកទំនិញអាស៊ី ជិតកន្លែងគិតលុយ។" }
  - { id: 14, speaker: a, fr: "Merci. Voilà dix euros.", km: "អរគុណ។ នេះដប់អឺរ៉ូ។" }
  - { id: 15, speaker: b, fr: "Et voici votre monnaie. Bonne journée !", km: "ហើយនេះលុយអាប់។ សូមសុខសប្បាយ!" }
keywords:
  - { id: 21, fr: "le marché", km: "ផ្សារ" }
  - { id: 22, fr: "un rayon", km: "ផ្នែកទំនិញក្នុងហាង" }
  - { id: 23, fr: "la caisse", km: "កន្លែងគិតលុយ" }
  - { id: 24, fr: "la monnaie", km: "លុយអាប់ ឬលុយរាយ" }
  - { id: 25, fr: "cher", km: "ថ្លៃ" }
