id: c16
kind: conversation
level: A2
title: { km: "ស្នាក់នៅសណ្ឋាគារ", en: "At the hotel", fr: "À l'hôtel" }
speakers:
  a: { name: "Sophea", km: "ភ្ញៀវ" }
  b: { name: "Le réceptionniste", km: "អ្នកទទួលភ្ញៀវ" }
body: |
  **Une chambre double** មានគ្រែធំតែមួយសម្រាប់ពីរនាក់ មិនមែន «បន្ទប់គ្រែពីរ» ទេ។ បើចង់បានគ្រែពីរ ត្រូវសុំ **une chambre à deux lits**។ ពាក្យ **la chambre** ប្រើតែសម្រាប់បន្ទប់ដេក រីឯបន្ទប់ទឹកគឺ **la salle de bains**។

  ចូរសួរជានិច្ចថា **C'est compris ?** (គិតបញ្ចូលហើយឬ?) ព្រោះអាហារពេលព្រឹក និងពន្ធស្នាក់នៅ (**la taxe de séjour**) ច្រើនគិតដាច់ដោយឡែក។
phrases:
  - { id: 1, speaker: a, fr: "Bonsoir. Vous avez une chambre libre ?", km: "ជម្រាបសួរ។ តើមានបន្ទប់ទំនេរទេ?" }
  - { id: 2, speaker: b, fr: "Pour combien de nuits, madame ?", km: "អ្នកស្រីស្នាក់ប៉ុន្មានយប់?" }
  - { id: 3, speaker: a, fr: "Deux nuits, jusqu'au douze mai.", km: "ពីរយប់ រហូតដល់ថ្ងៃទីដប់ពីរ ខែឧសភា។" }
  - { id: 4, speaker: b, fr: "Avec un grand lit ou deux lits séparés ?", km: "យកគ្រែធំមួយ ឬគ្រែពីរដាច់ពីគ្នា?" }
  - { id: 5, speaker: a, fr: "Deux lits, et au calme si possible.", km: "គ្រែពីរ ហើយបើអាច សុំបន្ទប់ស្ងាត់។" }
  - { id: 6, speaker: b, fr: "J'ai une chambre sur cour à quatre-vingt-cinq euros la nuit.", km: "មានបន្ទប់មួយបែរទៅទីធ្លាខាងក្នុង មួយយប់ប៉ែតសិបប្រាំអឺរ៉ូ។" }
  - { id: 7, speaker: a, fr: "Le petit déjeuner est compris ?", km: "រួមទាំងអាហារពេលព្រឹកទេ?" }
  - { id: 8, speaker: b, fr: "Oui, il est servi de sept heures à dix heures.", km: "បាទ មានជូនពីម៉ោងប្រាំពីរដល់ម៉ោងដប់។" }
  - { id: 9, speaker: a, fr: "Parfait. Quel est le mot de passe du wifi ?", km: "ល្អណាស់។ តើលេខសម្ងាត់វ៉ាយហ្វាយអ្វីដែរ?", say: { "wifi": "wifi" } }
  - { id: 10, speaker: b, fr: "Il est sur cette carte. Voici votre clé, c'est au troisième étage.", km: "មាននៅលើកាតនេះ។ នេះកូនសោ បន្ទប់នៅជាន់ទីបី។" }
  - { id: 11, speaker: a, fr: "Excusez-moi, l'ascenseur ne marche pas.", km: "សុំទោស ជណ្ដើរយន្តមិនដើរទេ។" }
  - { id: 12, speaker: b, fr: "Je suis désolé. Je vais monter vos valises.", km: "សូមអភ័យទោស។ ខ្ញុំនឹងយួរវ៉ាលីឡើងទៅជូន។" }
  - { id: 13, speaker: a, fr: "Merci. À quelle heure faut-il libérer la chambre ?", km: "អរគុណ។ តើត្រូវប្រគល់បន្ទប់វិញម៉ោងប៉ុន្មាន?" }
  - { id: 14, speaker: b, fr: "Avant onze heures, mais vous pouvez laisser vos bagages ici.", km: "មុនម៉ោងដប់មួយ ប៉ុន្តែអ្នកស្រីអាចផ្ញើឥវ៉ាន់នៅទីនេះបាន។" }
  - { id: 15, speaker: a, fr: "Très bien. Nous allons nous reposer.", km: "ល្អណាស់។ យើងទៅសម្រាកហើយ។" }
keywords:
  - { id: 21, fr: "une chambre", km: "បន្ទប់ដេក" }
  - { id: 22, fr: "un lit", km: "គ្រែ" }
  - { id: 23, fr: "la clé", km: "កូនសោ" }
  - { id: 24, fr: "un ascenseur", km: "ជណ្ដើរយន្ត" }
  - { id: 25, fr: "compris", km: "គិតបញ្ចូលរួច" }
