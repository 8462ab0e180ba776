id: c28
kind: conversation
level: B1
title: { km: "ធានារ៉ាប់រង និងលិខិតរដ្ឋបាល", en: "Insurance and benefits", fr: "Assurance maladie et CAF" }
speakers:
  a: { name: "Sophea", km: "អ្នកមកសុំជំនួយ" }
  b: { name: "Le conseiller", km: "អ្នកប្រឹក្សាសង្គមកិច្ច" }
body: |
  **L'Assurance maladie** សងថ្លៃព្យាបាលមួយផ្នែក ស្រដៀងនឹង ប.ស.ស. នៅកម្ពុជា។ រីឯ **la CAF** ផ្ដល់ប្រាក់ឧបត្ថម្ភគ្រួសារ និងលំនៅឋាន។ ពេលទទួលលិខិតពីស្ថាប័នទាំងនេះ ចូររកឃ្លាសំខាន់ៗជាមុន៖

  - **Objet** កម្មវត្ថុ
  - **Veuillez nous faire parvenir** សូមផ្ញើមកយើង
  - **dans un délai de** ក្នុងរយៈពេលកំណត់
  - **sans réponse de votre part** បើអ្នកមិនឆ្លើយតប
  - **un trop-perçu** ប្រាក់ដែលទទួលលើស ហើយត្រូវសងវិញ
phrases:
  - { id: 1, speaker: a, fr: "J'ai reçu un courrier de la CAF et je ne suis pas sûre de le comprendre.", km: "ខ្ញុំបានទទួលលិខិតពីបេឡាឧបត្ថម្ភគ្រួសារ ហើយមិនប្រាកដថាយល់ត្រូវទេ។", say: { "CAF": "kaf" } }
  - { id: 2, speaker: b, fr: "Ils écrivent que votre aide au logement a été suspendue.", km: "គេសរសេរថា ប្រាក់ជំនួយលំនៅឋានរបស់អ្នកស្រីត្រូវបានផ្អាក។" }
  - { id: 3, speaker: a, fr: "Pourtant, on m'avait dit que mon dossier était complet.", km: "ប៉ុន្តែគេបានប្រាប់ខ្ញុំថា សំណុំឯកសារខ្ញុំគ្រប់ហើយតើ។" }
  - { id: 4, speaker: b, fr: "Ce qui manque, c'est votre déclaration de ressources.", km: "អ្វីដែលខ្វះ គឺលិខិតប្រកាសចំណូលរបស់អ្នកស្រី។" }
  - { id: 5, speaker: a, fr: "Qu'est-ce qu'il faut que je fasse ?", km: "តើខ្ញុំត្រូវធ្វើដូចម្ដេច?" }
  - { id: 6, speaker: b, fr: "Remplissez-la avant le trente, en indiquant votre numéro d'allocataire.", km: "សូមបំពេញវាមុនថ្ងៃទីសាមសិប ដោយដាក់លេខសម្គាល់អ្នកទទួលប្រាក់ឧបត្ថម្ភ។" }
  - { id: 7, speaker: a, fr: "Et si je n'étais pas d'accord avec leur décision ?", km: "ចុះបើខ្ញុំមិនយល់ស្របនឹងការសម្រេចរបស់គេ?" }
  - { id: 8, speaker: b, fr: "Vous pourriez la contester dans un délai de deux mois.", km: "អ្នកស្រីអាចតវ៉ាបានក្នុងរយៈពេលពីរខែ។" }
  - { id: 9, speaker: a, fr: "Autre chose : ma dernière consultation n'a pas été remboursée.", km: "មានរឿងមួយទៀត៖ ថ្លៃពិគ្រោះជំងឺលើកចុងក្រោយរបស់ខ្ញុំ គេមិនទាន់សងទេ។" }
  - { id: 10, speaker: b, fr: "Aviez-vous présenté votre carte Vitale ?", km: "ពេលនោះ អ្នកស្រីបានបង្ហាញប័ណ្ណធានារ៉ាប់រងសុខភាពទេ?" }
  - { id: 11, speaker: a, fr: "Non, je l'avais oubliée. Le médecin m'a donné ce papier.", km: "ទេ ខ្ញុំភ្លេចយកទៅ។ គ្រូពេទ្យឱ្យក្រដាសនេះមកខ្ញុំ។" }
  - { id: 12, speaker: b, fr: "C'est une feuille de soins. Elle doit être envoyée à l'Assurance maladie.", km: "នេះជាសន្លឹកបញ្ជាក់ការព្យាបាល។ ត្រូវផ្ញើវាទៅបេឡាធានារ៉ាប់រងសុខភាព។" }
  - { id: 13, speaker: a, fr: "Est-ce que tout sera pris en charge ?", km: "តើគេនឹងរ៉ាប់រងទាំងអស់ទេ?" }
  - { id: 14, speaker: b, fr: "Une partie seulement. Le reste dépend de votre mutuelle.", km: "តែមួយផ្នែកទេ។ នៅសល់អាស្រ័យលើធានារ៉ាប់រងបន្ថែមរបស់អ្នកស្រី។" }
  - { id: 15, speaker: a, fr: "Merci. Je garderai une copie de tout ce que j'envoie.", km: "អរគុណ។ ខ្ញុំនឹងទុកច្បាប់ចម្លងនៃអ្វីៗដែលខ្ញុំផ្ញើ។" }
keywords:
  - { id: 21, fr: "un courrier", km: "លិខិត" }
  - { id: 22, fr: "une aide au logement", km: "ប្រាក់ជំនួយលំនៅឋាន" }
  - { id: 23, fr: "un délai", km: "រយៈពេលកំណត់" }
  - { id: 24, fr: "rembourser", km: "សងប្រាក់វិញ" }
  - { id: 25, fr: "une mutuelle", km: "ធានារ៉ាប់រងសុខភាពបន្ថែម" }
