id: c24
kind: conversation
level: A2
title: { km: "ធនាគារ និងប្រៃសណីយ៍", en: "Bank, post, phone plan", fr: "Banque, poste, forfait" }
speakers:
  a: { name: "Dara", km: "អតិថិជន" }
  b: { name: "La conseillère", km: "បុគ្គលិកប្រៃសណីយ៍" }
body: |
  ប្រៃសណីយ៍បារាំងមានទាំងសេវាធនាគារ និងសេវាទូរសព្ទ។ ពេលបើកគណនីរួច អ្នកនឹងបាន **un RIB** គឺក្រដាសព័ត៌មានគណនី ដែលនិយោជក និងរដ្ឋបាលតែងតែសុំ។

  ត្រូវញែកពាក្យពីរ៖ **un virement** គឺអ្នកផ្ទេរលុយទៅគេ រីឯ **un prélèvement** គឺគេកាត់លុយពីគណនីអ្នកដោយស្វ័យប្រវត្តិ។ មុនចុះកិច្ចសន្យាទូរសព្ទ ចូររកពាក្យ **sans engagement** ដែលមានន័យថាអាចឈប់ពេលណាក៏បាន។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je voudrais ouvrir un compte.", km: "ជម្រាបសួរ ខ្ញុំចង់បើកគណនី។" }
  - { id: 2, speaker: b, fr: "Il me faut une pièce d'identité et un justificatif de domicile.", km: "ខ្ញុំត្រូវការឯកសារអត្តសញ្ញាណ និងឯកសារបញ្ជាក់ទីលំនៅ។" }
  - { id: 3, speaker: a, fr: "Les voici. La carte bancaire est payante ?", km: "នេះបាទ។ កាតធនាគារត្រូវបង់ថ្លៃទេ?" }
  - { id: 4, speaker: b, fr: "Oui, trois euros par mois. Vous allez la recevoir par courrier.", km: "ចាស មួយខែបីអឺរ៉ូ។ លោកនឹងទទួលវាតាមប្រៃសណីយ៍។" }
  - { id: 5, speaker: a, fr: "Je peux faire un virement au Cambodge ?", km: "តើខ្ញុំអាចផ្ទេរប្រាក់ទៅកម្ពុជាបានទេ?" }
  - { id: 6, speaker: b, fr: "Oui, mais il y a des frais. C'est moins cher en ligne.", km: "បាន ប៉ុន្តែមានថ្លៃសេវា។ ធ្វើតាមអ៊ីនធឺណិតថោកជាង។" }
  - { id: 7, speaker: a, fr: "J'ai aussi un colis et une lettre à envoyer.", km: "ខ្ញុំក៏មានកញ្ចប់មួយ និងសំបុត្រមួយត្រូវផ្ញើដែរ។" }
  - { id: 8, speaker: b, fr: "Posez-les sur la balance. La lettre, c'est en recommandé ?", km: "សូមដាក់លើជញ្ជីង។ សំបុត្រនេះផ្ញើដោយមានចុះហត្ថលេខាទទួលមែនទេ?" }
  - { id: 9, speaker: a, fr: "Non, un timbre suffit. Vous vendez des forfaits mobiles ?", km: "ទេ បិទតែមធម្មតាបានហើយ។ នៅទីនេះមានលក់គម្រោងទូរសព្ទទេ?" }
  - { id: 10, speaker: b, fr: "Nous en avons un à quinze euros, avec les appels illimités.", km: "យើងមានមួយតម្លៃដប់ប្រាំអឺរ៉ូ ហៅចេញមិនកំណត់។" }
  - { id: 11, speaker: a, fr: "Internet est compris ? C'est sans engagement ?", km: "រួមទាំងអ៊ីនធឺណិតទេ? មិនជាប់កុងត្រាទេមែនទេ?" }
  - { id: 12, speaker: b, fr: "Oui, vous pouvez résilier quand vous voulez.", km: "ចាស លោកអាចឈប់ប្រើពេលណាក៏បាន។" }
  - { id: 13, speaker: a, fr: "Comment est-ce que je paie ?", km: "តើខ្ញុំបង់ប្រាក់តាមរបៀបណា?" }
  - { id: 14, speaker: b, fr: "Par prélèvement, chaque mois. Il suffit de donner votre RIB.", km: "កាត់ពីគណនីរាល់ខែ។ គ្រាន់តែផ្ដល់ព័ត៌មានគណនីរបស់លោកជាការស្រេច។", say: { "RIB": "ʁib" } }
  - { id: 15, speaker: a, fr: "Et pour retirer de l'argent ?", km: "ចុះបើចង់ដកលុយ?" }
  - { id: 16, speaker: b, fr: "Il y a un distributeur à l'entrée.", km: "មានម៉ាស៊ីនដកប្រាក់នៅមាត់ច្រកចូល។" }
keywords:
  - { id: 21, fr: "un compte", km: "គណនី" }
  - { id: 22, fr: "un virement", km: "ការផ្ទេរប្រាក់" }
  - { id: 23, fr: "les frais", km: "ថ្លៃសេវា" }
  - { id: 24, fr: "un colis", km: "កញ្ចប់បញ្ញើ" }
  - { id: 25, fr: "un forfait", km: "គម្រោងទូរសព្ទប្រចាំខែ" }
