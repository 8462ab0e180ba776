id: c25
kind: conversation
level: A2
title: { km: "រដ្ឋបាល និងពាក្យសុំ", en: "Préfecture and forms", fr: "À la préfecture" }
speakers:
  a: { name: "Sophea", km: "អ្នកដាក់ពាក្យ" }
  b: { name: "L'agent", km: "មន្ត្រី" }
body: |
  **La préfecture** ប្រហាក់ប្រហែលនឹងសាលាខេត្ត ហើយជាកន្លែងចេញប័ណ្ណស្នាក់នៅឱ្យជនបរទេស។ ពាក្យដែលអ្នកនឹងឃើញលើពាក្យសុំ៖

  - **le nom de naissance** នាមត្រកូលពីកំណើត
  - **le nom d'usage** នាមត្រកូលដែលប្រើ ដូចជារបស់ប្ដី (ទុកទំនេរ បើអ្នកមិនបានប្ដូរ)
  - **le lieu de naissance** ទីកន្លែងកំណើត
  - **la situation familiale** ស្ថានភាពគ្រួសារ
  - **fait à… le…** ធ្វើនៅ… ថ្ងៃទី…
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je viens renouveler mon titre de séjour.", km: "ជម្រាបសួរ ខ្ញុំមកបន្តសុពលភាពប័ណ្ណស្នាក់នៅ។" }
  - { id: 2, speaker: b, fr: "Il expire à quelle date ?", km: "វាផុតកំណត់នៅថ្ងៃណា?" }
  - { id: 3, speaker: a, fr: "Dans deux mois, le trente juin.", km: "ពីរខែទៀត គឺថ្ងៃទីសាមសិប ខែមិថុនា។" }
  - { id: 4, speaker: b, fr: "Vous avez rempli le formulaire ?", km: "អ្នកស្រីបានបំពេញពាក្យសុំហើយឬនៅ?" }
  - { id: 5, speaker: a, fr: "Oui, mais je n'ai pas compris cette ligne.", km: "បំពេញហើយ ប៉ុន្តែខ្ញុំមិនយល់បន្ទាត់នេះទេ។" }
  - { id: 6, speaker: b, fr: "Si vous êtes mariée, cochez cette case. Puis signez en bas.", km: "បើអ្នកស្រីរៀបការហើយ សូមគូសប្រអប់នេះ។ រួចចុះហត្ថលេខានៅខាងក្រោម។" }
  - { id: 7, speaker: a, fr: "Voilà. J'ai aussi mon passeport et trois photos d'identité.", km: "រួចហើយ។ ខ្ញុំមានលិខិតឆ្លងដែន និងរូបថតបីសន្លឹកផងដែរ។" }
  - { id: 8, speaker: b, fr: "Il manque la traduction de votre acte de naissance.", km: "នៅខ្វះច្បាប់បកប្រែសំបុត្រកំណើតរបស់អ្នកស្រី។" }
  - { id: 9, speaker: a, fr: "Je peux le traduire moi-même ?", km: "តើខ្ញុំអាចបកប្រែខ្លួនឯងបានទេ?" }
  - { id: 10, speaker: b, fr: "Non, il faut un traducteur assermenté.", km: "មិនបានទេ ត្រូវមានអ្នកបកប្រែដែលតុលាការទទួលស្គាល់។" }
  - { id: 11, speaker: a, fr: "Vous voulez l'original ou une photocopie ?", km: "លោកត្រូវការច្បាប់ដើម ឬច្បាប់ថតចម្លង?" }
  - { id: 12, speaker: b, fr: "Les deux. Quand le dossier sera complet, vous aurez un récépissé.", km: "ទាំងពីរ។ ពេលសំណុំឯកសារគ្រប់ហើយ អ្នកស្រីនឹងបានបង្កាន់ដៃ។" }
  - { id: 13, speaker: a, fr: "Je pourrai continuer à travailler avec ce document ?", km: "តើខ្ញុំអាចបន្តធ្វើការដោយប្រើឯកសារនោះបានទេ?" }
  - { id: 14, speaker: b, fr: "Dans votre cas, oui. Ce sera écrit dessus.", km: "ក្នុងករណីអ្នកស្រី គឺបាន។ នឹងមានសរសេរបញ្ជាក់នៅលើនោះ។" }
  - { id: 15, speaker: a, fr: "Quel est le délai pour avoir la carte ?", km: "តើត្រូវចាំយូរប៉ុណ្ណាទើបបានប័ណ្ណ?" }
  - { id: 16, speaker: b, fr: "Environ trois mois. Nous vous enverrons un message.", km: "ប្រហែលបីខែ។ យើងនឹងផ្ញើសារជូន។" }
keywords:
  - { id: 21, fr: "un titre de séjour", km: "ប័ណ្ណស្នាក់នៅ" }
  - { id: 22, fr: "un formulaire", km: "ទម្រង់ពាក្យសុំ" }
  - { id: 23, fr: "un dossier", km: "សំណុំឯកសារ" }
  - { id: 24, fr: "un acte de naissance", km: "សំបុត្រកំណើត" }
  - { id: 25, fr: "un récépissé", km: "បង្កាន់ដៃទទួលពាក្យ" }
  - { id: 26, fr: "signer", km: "ចុះហត្ថលេខា" }
