# A model-written sample, not an official form. Clauses are numbered by position. `onlyIn` limits a
# clause to one version, and a subclause may give one text per version.
id: sample-contract
title: { en: Sample Building Contract, zhHant: 建築合約（樣本） }
institution: Sample Employer
docType: contract
language: en
versions:
  - { key: v1, label: Tender issue, issued: '2025-03-03' }
  - { key: v2, label: Contract issue, issued: '2025-09-15' }
parts:
  - title: Part 1 General
    clauses:
      - heading: Definitions
        subclauses:
          - text: 'In this Contract, unless the context otherwise requires:'
            items:
              - '"Architect" means the person whom the Employer appoints to administer this Contract;'
              - '"Contract Sum" means the sum stated in the letter of acceptance, as adjusted under this Contract;'
              - '"Site" means the land on, under or through which the Works are to be carried out; and'
              - '"Works" means the permanent and temporary works shown in the drawings and described in the specification.'
          - A day is a calendar day, and a period that ends on a general holiday ends on the next working day.
      - heading: Contract documents
        subclauses:
          - The contract documents are read together. Where they conflict, these conditions prevail over the specification, and the specification prevails over the drawings.
          - The Contractor shall tell the Architect in writing of any discrepancy within 7 days of finding it.
      - heading: Instructions of the Architect
        subclauses:
          - The Contractor shall comply with each written instruction that the Architect is empowered to give.
          - An oral instruction takes effect when either party confirms it in writing, unless the Architect dissents within 7 days.
      - heading: Assignment and sub-contracting
        subclauses:
          - Neither party may assign this Contract without the written consent of the other.
          - The Contractor shall not sub-contract the whole of the Works, and remains liable for the acts and omissions of every sub-contractor.
      - heading: Performance bond
        subclauses:
          - v1: Within 28 days of the letter of acceptance the Contractor shall provide a bond from a licensed bank in the sum of HK$1,000,000.
            v2: Within 28 days of the letter of acceptance the Contractor shall provide a bond from a licensed bank in the sum of HK$1,500,000.
          - The Employer shall release the bond within 14 days of the certificate of substantial completion.
  - title: Part 2 The Site
    clauses:
      - heading: Possession of the Site
        subclauses:
          - The Employer shall give possession of the Site on the date stated in the letter of acceptance.
          - The Contractor shall allow the Employer, utility undertakings and their contractors reasonable access to the Site.
      - heading: Setting out
        subclauses:
          - The Contractor shall set out the Works from the survey control points supplied by the Architect, and shall correct any error in setting out at its own cost.
      - heading: Site agent
        subclauses:
          - The Contractor shall keep on the Site a full-time site agent who can read and speak English and Cantonese. An instruction given to the site agent is given to the Contractor.
      - heading: Hoardings and covered walkways
        subclauses:
          - Before demolition or excavation starts, the Contractor shall erect the hoardings, gantries and covered walkways shown on the approved plans.
          - The Contractor shall light them from dusk to dawn and keep them free of posters.
      - heading: Scaffolds
        subclauses:
          - The Contractor shall ensure that every bamboo scaffold and metal scaffold is erected, altered and dismantled by trained workers under supervision.
          - text: 'The Contractor shall have each scaffold examined, and shall display the signed report on it:'
            items:
              - before anyone first works from it;
              - every 14 days while it stands; and
              - after a typhoon signal or a rainstorm warning is cancelled.
          - v1: Protective nets and screens on a scaffold shall be of a fire retardant material.
            v2: Protective nets and screens on a scaffold shall be of a fire retardant material, and a sample of each batch shall be tested by an accredited laboratory before installation.
      - heading: Smart site safety system
        onlyIn: v2
        subclauses:
          - The Contractor shall provide a central platform that monitors mobile plant, tower cranes and entry to confined spaces by means of sensors.
          - The Contractor shall keep the records of each alert for 12 months and produce them to the Architect on request.
      - heading: Safety plan
        subclauses:
          - The Contractor shall submit a safety plan within 21 days of the letter of acceptance and shall review it every month.
          - The Contractor shall issue each worker with a safety helmet with a chin strap, safety footwear and, for work at height, a full body harness.
      - heading: Excavation and underground utilities
        subclauses:
          - Before any excavation the Contractor shall locate buried cables, gas mains and water mains by detection and by trial pits dug by hand.
          - The Contractor shall monitor settlement, tilting and groundwater daily, and shall suspend the excavation when a reading reaches the action level.
      - heading: Noise, dust and waste
        subclauses:
          - The Contractor shall obtain each construction noise permit that its working hours require.
          - The Contractor shall sort construction waste on the Site, wash the wheels of every departing vehicle and keep a trip ticket for each load.
      - heading: Advertising on the Site
        onlyIn: v1
        subclauses:
          - The Contractor may display one signboard bearing its name at the main entrance, in a size and colour that the Employer has approved.
  - title: Part 3 Quality
    clauses:
      - heading: Materials and workmanship
        subclauses:
          - Materials shall be new and shall match the approved samples. Structural concrete shall be grade C40/20 unless the drawings state otherwise.
          - The Contractor shall supply mill certificates for all steel reinforcement before it is fixed.
      - heading: Inspection and testing
        subclauses:
          - No work shall be covered up until the Architect has had 24 hours of notice and an opportunity to inspect it.
          - The Employer bears the cost of an additional test, unless the test shows that the work does not comply with this Contract.
      - heading: Building information modelling
        subclauses:
          - The Contractor shall keep a coordinated BIM model of the Works and shall deliver the as-built model within 60 days of substantial completion.
      - heading: Defects
        subclauses:
          - v1: The defects liability period is 12 months from substantial completion.
            v2: The defects liability period is 18 months from substantial completion.
          - The Contractor shall make good each notified defect at its own cost. If it fails to do so, the Employer may engage others and recover the cost as a debt.
  - title: Part 4 Time
    clauses:
      - heading: Programme
        subclauses:
          - Within 14 days of possession the Contractor shall submit a programme that shows the critical path, and shall update it with each monthly progress report.
      - heading: Extension of time
        subclauses:
          - v1: The Contractor shall give notice to the Architect within 28 days of becoming aware of an event that is likely to delay completion.
            v2: The Contractor shall give written notice to the Architect within 21 days of becoming aware of an event that is likely to delay completion.
          - text: 'The Architect shall grant a fair extension of time where completion is delayed by:'
            items:
              - inclement weather, a black rainstorm warning or typhoon signal No. 8 or above;
              - a variation or a late instruction;
              - late possession of the Site; or
              - the work of a utility undertaking that the Contractor could not reasonably have foreseen.
          - The Architect shall decide each claim within 60 days of receiving its particulars.
      - heading: Liquidated damages
        subclauses:
          - If the Works are not complete by the completion date, the Contractor shall pay liquidated damages of HK$25,000 for each day of delay.
          - Liquidated damages are reduced in proportion to the value of any part that the Employer has occupied.
      - heading: Substantial completion
        subclauses:
          - The Architect shall certify substantial completion when the Works have passed their final tests and the occupation permit has been issued.
  - title: Part 5 Payment
    clauses:
      - heading: Variations
        subclauses:
          - The Architect may instruct an addition to, an omission from or a change in the Works.
          - A variation is valued at the rates in the bills of quantities where the work is similar, and otherwise at fair rates or as daywork.
      - heading: Interim payment
        subclauses:
          - The Contractor may serve a payment claim on the last day of each month for work done and for materials delivered to the Site.
          - The Employer shall serve a payment response within 30 days of the claim, stating the amount admitted and the reason for any difference.
          - v1: The Employer shall pay the admitted amount within 60 days of the claim.
            v2: The Employer shall pay the admitted amount within 45 days of the claim, and interest accrues on any late payment.
      - heading: Retention
        subclauses:
          - The Employer may retain 10% of each interim payment until the retention money reaches 5% of the Contract Sum.
          - Half of the retention money is released on substantial completion, and the remainder when all notified defects have been made good.
      - heading: Fluctuations
        subclauses:
          - The Contract Sum is adjusted each month for changes in the published indices of wages and material prices since the tender closing date.
      - heading: Final account
        subclauses:
          - The Contractor shall submit its final account within 6 months of substantial completion, and the quantity surveyor shall assess it within a further 6 months.
  - title: Part 6 Risk and disputes
    clauses:
      - heading: Insurance
        subclauses:
          - The Contractor shall insure the Works against all risks for their full reinstatement value, in the joint names of the Employer and the Contractor.
          - The Contractor shall maintain employees' compensation insurance, and third party insurance of at least HK$30,000,000 for any one occurrence.
      - heading: Termination
        subclauses:
          - The Employer may terminate the employment of the Contractor if the Contractor becomes insolvent, or abandons the Works and does not resume within 14 days of a warning notice.
      - heading: Settlement of disputes
        subclauses:
          - The parties shall first refer a dispute to mediation. Either party may refer a payment dispute to adjudication at any time.
          - A dispute that remains unsettled after 90 days shall be decided by a sole arbitrator sitting in Hong Kong.
