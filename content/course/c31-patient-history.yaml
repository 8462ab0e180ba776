id: c31
kind: conversation
level: B1
title: { km: "សួរប្រវត្តិអ្នកជំងឺ", en: "A patient's history", fr: "Interroger un patient" }
speakers:
  a: { name: "Sokha", km: "គ្រូពេទ្យ" }
  b: { name: "Le patient", km: "អ្នកជំងឺ" }
body: |
  និស្សិតពេទ្យខ្មែរស្គាល់ពាក្យបច្ចេកទេសបារាំងច្រើន ប៉ុន្តែអ្នកជំងឺប្រើពាក្យសាមញ្ញ។ ចូរទុកពាក្យបច្ចេកទេសសម្រាប់សំណុំឯកសារ និងសហការី។

  | ក្នុងឯកសារ | ជាមួយអ្នកជំងឺ | ន័យ |
  |---|---|---|
  | **une céphalée** | **mal à la tête** | ឈឺក្បាល |
  | **une dyspnée** | **du mal à respirer** | ពិបាកដកដង្ហើម |
  | **une asthénie** | **de la fatigue** | អស់កម្លាំង |
  | **un prurit** | **ça gratte** | រមាស់ |

  ហៅអ្នកជំងឺពេញវ័យថា **vous** ជានិច្ច ហើយប្រាប់គាត់មុននឹងប៉ះពិនិត្យ។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je suis l'interne de garde. Qu'est-ce qui vous amène ?", km: "ជម្រាបសួរ ខ្ញុំជាគ្រូពេទ្យហាត់ការដែលយាមថ្ងៃនេះ។ តើលោកមកដោយសារអ្វី?" }
  - { id: 2, speaker: b, fr: "J'ai très mal au ventre depuis hier soir.", km: "ខ្ញុំឈឺពោះខ្លាំងតាំងពីល្ងាចម្សិលមិញ។" }
  - { id: 3, speaker: a, fr: "Pourriez-vous me montrer où se situe la douleur ?", km: "សូមបង្ហាញខ្ញុំថាឈឺត្រង់ណាបានទេ?" }
  - { id: 4, speaker: b, fr: "Ici, en bas à droite. Ça a commencé pendant que je dînais.", km: "ត្រង់នេះ ខាងក្រោមផ្នែកស្ដាំ។ វាចាប់ផ្ដើមពេលខ្ញុំកំពុងញ៉ាំបាយល្ងាច។" }
  - { id: 5, speaker: a, fr: "Sur une échelle de zéro à dix, à combien évaluez-vous votre douleur ?", km: "បើគិតពីសូន្យដល់ដប់ តើលោកឈឺកម្រិតប៉ុន្មាន?" }
  - { id: 6, speaker: b, fr: "Je dirais sept. C'est pire quand je marche.", km: "ប្រហែលប្រាំពីរ។ ពេលដើរ កាន់តែឈឺ។" }
  - { id: 7, speaker: a, fr: "Avez-vous eu de la fièvre, des nausées ou de la diarrhée ?", km: "តើលោកមានក្ដៅខ្លួន ចង់ក្អួត ឬរាកទេ?" }
  - { id: 8, speaker: b, fr: "J'ai eu des frissons cette nuit et j'ai vomi deux fois.", km: "យប់មិញខ្ញុំរងាញាក់ ហើយក្អួតពីរដង។" }
  - { id: 9, speaker: a, fr: "Avez-vous d'autres maladies ? Avez-vous déjà été opéré ?", km: "លោកមានជំងឺផ្សេងទៀតទេ? ធ្លាប់វះកាត់ទេ?" }
  - { id: 10, speaker: b, fr: "Je n'ai jamais été opéré, mais je suis diabétique, comme mon père.", km: "ខ្ញុំមិនដែលវះកាត់ទេ ប៉ុន្តែមានជំងឺទឹកនោមផ្អែម ដូចឪពុកខ្ញុំដែរ។" }
  - { id: 11, speaker: a, fr: "Suivez-vous un traitement ? Avez-vous des allergies ?", km: "លោកកំពុងប្រើថ្នាំអ្វីទេ? មានប្រតិកម្មនឹងអ្វីទេ?" }
  - { id: 12, speaker: b, fr: "Je prends de la metformine et je suis allergique à la pénicilline.", km: "ខ្ញុំលេបថ្នាំមេតហ្វរមីន ហើយមានប្រតិកម្មនឹងប៉េនីស៊ីលីន។", say: { "pénicilline": "penisilin" } }
  - { id: 13, speaker: a, fr: "Est-ce que vous fumez ? Vous buvez de l'alcool ?", km: "តើលោកជក់បារីទេ? ពិសាស្រាទេ?" }
  - { id: 14, speaker: b, fr: "J'ai arrêté de fumer il y a dix ans et je bois rarement.", km: "ខ្ញុំឈប់ជក់បារីកាលពីដប់ឆ្នាំមុន ហើយកម្រផឹកស្រាណាស់។" }
  - { id: 15, speaker: a, fr: "Allongez-vous, je vais vous examiner. Il faut que vous restiez à jeun.", km: "សូមដេកចុះ ខ្ញុំនឹងពិនិត្យលោក។ លោកត្រូវតមអាហារ និងទឹកសិន។" }
keywords:
  - { id: 21, fr: "la douleur", km: "ការឈឺចាប់" }
  - { id: 22, fr: "les antécédents", km: "ប្រវត្តិជំងឺ" }
  - { id: 23, fr: "un traitement", km: "ការព្យាបាល" }
  - { id: 24, fr: "vomir", km: "ក្អួត" }
  - { id: 25, fr: "examiner", km: "ពិនិត្យ" }
  - { id: 26, fr: "à jeun", km: "ដោយពោះទទេ" }
