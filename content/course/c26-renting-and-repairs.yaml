id: c26
kind: conversation
level: A2
title: { km: "ជួលផ្ទះ និងជួសជុល", en: "Renting and repairs", fr: "Louer un logement" }
speakers:
  a: { name: "Dara", km: "អ្នកជួល" }
  b: { name: "La propriétaire", km: "ម្ចាស់ផ្ទះ" }
body: |
  យើងរាប់ផ្ទះតាមចំនួនបន្ទប់ដេក ប៉ុន្តែបារាំងរាប់ទាំងបន្ទប់ទទួលភ្ញៀវ។ ដូច្នេះ **un deux-pièces** មានបន្ទប់ដេកតែមួយទេ។ **Les charges** ជាថ្លៃបន្ថែមលើថ្លៃជួល ដូចជាទឹក និងការថែទាំអគារ។

  នៅថ្ងៃចូលនៅ ភាគីទាំងពីរធ្វើ **l'état des lieux** គឺកំណត់ហេតុស្ថានភាពផ្ទះ។ ចូរឱ្យគេកត់គ្រប់កន្លែងដែលខូច បើមិនដូច្នោះទេ គេអាចកាត់ប្រាក់កក់របស់អ្នកពេលចាកចេញ។
phrases:
  - { id: 1, speaker: b, fr: "Voici l'appartement. C'est un deux-pièces meublé.", km: "នេះជាផ្ទះល្វែង។ មានពីរបន្ទប់ និងគ្រឿងសង្ហារិមស្រាប់។" }
  - { id: 2, speaker: a, fr: "Quel est le montant du loyer ?", km: "តើថ្លៃជួលប៉ុន្មាន?" }
  - { id: 3, speaker: b, fr: "Sept cents euros par mois, charges comprises.", km: "មួយខែប្រាំពីររយអឺរ៉ូ រួមទាំងថ្លៃសេវាអគារ។" }
  - { id: 4, speaker: a, fr: "L'électricité est comprise aussi ?", km: "រួមទាំងថ្លៃភ្លើងដែរឬ?" }
  - { id: 5, speaker: b, fr: "Non, seulement l'eau et le chauffage.", km: "ទេ មានតែថ្លៃទឹក និងថ្លៃប្រព័ន្ធកម្ដៅប៉ុណ្ណោះ។" }
  - { id: 6, speaker: a, fr: "Il faut verser un dépôt de garantie ?", km: "តើត្រូវបង់ប្រាក់កក់ទេ?" }
  - { id: 7, speaker: b, fr: "Oui, un mois de loyer. Vous avez un garant ?", km: "ត្រូវបង់ ស្មើថ្លៃជួលមួយខែ។ លោកមានអ្នកធានាទេ?" }
  - { id: 8, speaker: a, fr: "Oui, mon oncle. Regardez, il y a une fuite sous l'évier.", km: "មាន គឺពូខ្ញុំ។ មើលនែ៎ មានទឹកលេចនៅក្រោមកន្លែងលាងចាន។" }
  - { id: 9, speaker: b, fr: "Ah, personne ne m'a prévenue. J'appellerai le plombier demain.", km: "អូ គ្មាននរណាប្រាប់ខ្ញុំសោះ។ ស្អែកខ្ញុំនឹងហៅជាងទឹក។" }
  - { id: 10, speaker: a, fr: "Et ce radiateur ne marche plus.", km: "ហើយឧបករណ៍កម្ដៅនេះលែងដើរហើយ។", say: { "plus": "ply" } }
  - { id: 11, speaker: b, fr: "Il le réparera en même temps.", km: "គាត់នឹងជួសជុលវាជាមួយគ្នាតែម្ដង។" }
  - { id: 12, speaker: a, fr: "Qui va payer les réparations ?", km: "តើនរណាចេញថ្លៃជួសជុល?" }
  - { id: 13, speaker: b, fr: "C'est moi. Vous n'aurez rien à payer.", km: "ខ្ញុំជាអ្នកចេញ។ លោកមិនបាច់បង់អ្វីទេ។" }
  - { id: 14, speaker: a, fr: "Quand est-ce que je pourrai emménager ?", km: "តើខ្ញុំអាចរើចូលនៅបានពេលណា?" }
  - { id: 15, speaker: b, fr: "Le premier mars, après la signature du bail et l'état des lieux.", km: "ថ្ងៃទីមួយ ខែមីនា ក្រោយចុះកិច្ចសន្យាជួល និងពិនិត្យស្ថានភាពផ្ទះ។" }
keywords:
  - { id: 21, fr: "le loyer", km: "ថ្លៃជួលផ្ទះ" }
  - { id: 22, fr: "le bail", km: "កិច្ចសន្យាជួល" }
  - { id: 23, fr: "le dépôt de garantie", km: "ប្រាក់កក់" }
  - { id: 24, fr: "le chauffage", km: "ប្រព័ន្ធកម្ដៅ" }
  - { id: 25, fr: "une fuite", km: "ការលេចទឹក" }
  - { id: 26, fr: "réparer", km: "ជួសជុល" }
