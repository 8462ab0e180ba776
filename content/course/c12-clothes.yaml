id: c12
kind: conversation
level: A1
title: { km: "ទិញសម្លៀកបំពាក់", en: "Clothes and shopping", fr: "Les vêtements" }
speakers:
  a: { name: "Dara", km: "អតិថិជន" }
  b: { name: "La vendeuse", km: "អ្នកលក់" }
body: |
  ខ្មែរញែក «ស្លៀក» និង «ពាក់» តែបារាំងប្រើ **porter** មួយសម្រាប់ខោ អាវ មួក និងស្បែកជើង។ ផ្ទុយទៅវិញ បារាំងញែកពាក្យ «ទំហំ»៖ **la taille** សម្រាប់ខោអាវ និង **la pointure** សម្រាប់ស្បែកជើង។

  បើអ្នកគ្រាន់តែចង់ដើរមើល ចូរឆ្លើយថា **Je regarde, merci**។ រដូវបញ្ចុះតម្លៃធំ ហៅថា **les soldes** មានពីរដងក្នុងមួយឆ្នាំ គឺរដូវរងា និងរដូវក្ដៅ។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour, je peux vous aider ?", km: "ជម្រាបសួរ តើខ្ញុំអាចជួយអ្វីបាន?" }
  - { id: 2, speaker: a, fr: "Oui, je cherche un manteau chaud.", km: "បាទ ខ្ញុំរកអាវរងាវែងមួយដែលកក់ក្ដៅ។" }
  - { id: 3, speaker: b, fr: "Vous faites quelle taille ?", km: "លោកពាក់ទំហំប៉ុន្មាន?" }
  - { id: 4, speaker: a, fr: "Du quarante-six, je pense.", km: "ប្រហែលជាលេខសែសិបប្រាំមួយ។" }
  - { id: 5, speaker: b, fr: "Nous avons ce modèle en noir et en bleu.", km: "ម៉ូដនេះយើងមានពណ៌ខ្មៅ និងពណ៌ខៀវ។" }
  - { id: 6, speaker: a, fr: "Je peux essayer le bleu ?", km: "ខ្ញុំសុំលអាវពណ៌ខៀវបានទេ?" }
  - { id: 7, speaker: b, fr: "Bien sûr. Les cabines sont au fond.", km: "បានតើ។ បន្ទប់លខោអាវនៅខាងក្នុងបង្អស់។" }
  - { id: 8, speaker: a, fr: "Il est trop grand. Vous avez la taille en dessous ?", km: "វាធំពេក។ មានតូចជាងនេះមួយលេខទេ?" }
  - { id: 9, speaker: b, fr: "Voilà. Il vous va très bien !", km: "នេះចាស។ លោកពាក់សមណាស់!" }
  - { id: 10, speaker: a, fr: "Il coûte combien ?", km: "វាថ្លៃប៉ុន្មាន?" }
  - { id: 11, speaker: b, fr: "Soixante-quinze euros. Il est en solde.", km: "ចិតសិបប្រាំអឺរ៉ូ។ វាកំពុងបញ្ចុះតម្លៃ។" }
  - { id: 12, speaker: a, fr: "Je le prends. Je voudrais aussi ces chaussures.", km: "ខ្ញុំយកវា។ ខ្ញុំចង់បានស្បែកជើងនេះដែរ។" }
  - { id: 13, speaker: b, fr: "Quelle est votre pointure ?", km: "លោកពាក់ស្បែកជើងលេខប៉ុន្មាន?" }
  - { id: 14, speaker: a, fr: "Quarante. C'est possible de faire un échange après ?", km: "សែសិប។ ទិញហើយអាចដូរវិញបានទេ?" }
  - { id: 15, speaker: b, fr: "Oui, avec le ticket de caisse.", km: "បាន ឱ្យតែមានវិក្កយបត្រ។" }
keywords:
  - { id: 21, fr: "un manteau", km: "អាវរងាវែង" }
  - { id: 22, fr: "des chaussures", km: "ស្បែកជើង" }
  - { id: 23, fr: "la taille", km: "ទំហំខោអាវ" }
  - { id: 24, fr: "la pointure", km: "លេខស្បែកជើង" }
  - { id: 25, fr: "essayer", km: "ល ឬសាកល្បង" }
