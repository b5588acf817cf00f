- en: contract
  zh: 合約
  synonyms: [agreement]
  zhSynonyms: [合同]
  chapter: 354N
  definition: A legally binding agreement formed by offer, acceptance and consideration, or made by deed.
  definitionZh: 藉要約、承約及代價，或以契據形式訂立而具法律約束力的協議。
  related: [construction-contract, breach-of-contract, deed]
- en: construction contract
  zh: 建造合約
  synonyms: [building contract, works contract]
  zhSynonyms: [工程合約, 建築合約]
  mainland: [建设工程合同, 施工合同]
  chapter: 652
  definition: A contract to carry out construction work. For security of payment it also covers related goods and services.
  definitionZh: 進行建造工作的合約；就付款保障而言，亦涵蓋相關貨品及服務。
  related: [main-contract, subcontract, contract-documents]
- en: employer
  zh: 僱主
  synonyms: [client, project owner]
  zhSynonyms: [業主, 委託人, 聘用人]
  mainland: [发包人, 建设单位, 甲方]
  definition: The party that commissions the works and pays the contractor, called the Client in NEC4.
  definitionZh: 委託進行工程並向承建商付款的一方，在NEC4中稱為Client。
  related: [contractor, contract-administrator, developer]
- en: contractor
  zh: 承建商
  synonyms: [builder, building contractor]
  zhSynonyms: [承判商, 承辦商, 承造商, 建築商]
  mainland: [承包商, 承包人, 施工单位, 乙方]
  chapter: 587
  definition: The firm that undertakes to carry out and complete construction work under a contract.
  definitionZh: 根據合約承諾進行並完成建造工程的公司。
  related: [main-contractor, subcontractor, employer]
- en: main contractor
  zh: 總承建商
  abbreviations: [MC]
  synonyms: [main con, general contractor, principal contractor]
  zhSynonyms: [總承判商, 主要承判商, 主承建商, 總承包商, 主要承建商]
  site: [大判]
  mainland: [总包, 总承包单位]
  definition: The contractor engaged directly by the employer, responsible for the whole works and for its subcontractors.
  definitionZh: 由僱主直接聘用，須對整項工程及其分包商負責的承建商。
  related: [subcontractor, main-contract, attendance]
- en: subcontractor
  zh: 分包商
  synonyms: [sub-con, subbie]
  zhSynonyms: [分判商, 次承判商, 分承建商, 分判承建商, 分包承建商, 次承建商]
  site: [判頭, 二判, 三判]
  mainland: [分包单位]
  chapter: 583
  definition: A firm that carries out part of the work under a contract with the main contractor or another subcontractor.
  definitionZh: 與總承建商或另一分包商訂約，承辦部分工程的公司。
  related: [domestic-subcontractor, nominated-subcontractor, subcontract]
- en: nominated subcontractor
  zh: 指定分包商
  abbreviations: [NSC]
  synonyms: [nominated sub-con]
  zhSynonyms: [指定分判商]
  mainland: [甲指分包]
  definition: A subcontractor chosen by the employer's side, with whom the main contractor is instructed to contract.
  definitionZh: 由僱主一方選定，再指示總承建商與其訂約的分包商。
  related: [domestic-subcontractor, prime-cost-sum, profit-and-attendance]
- en: domestic subcontractor
  zh: 自選分包商
  abbreviations: [DSC]
  zhSynonyms: [自選分判商, 自聘分判商]
  definition: A subcontractor that the main contractor selects and employs at its own risk.
  definitionZh: 由總承建商自行挑選、聘用並承擔風險的分包商。
  related: [nominated-subcontractor, subcontracting]
- en: nominated supplier
  zh: 指定供應商
  mainland: [甲指供应商]
  definition: A supplier chosen by the employer's side, from whom the contractor must buy stated goods.
  definitionZh: 由僱主一方選定，承建商須向其購買指明貨品的供應商。
  related: [prime-cost-sum, supplier]
- en: specialist subcontractor
  zh: 專門分包商
  zhSynonyms: [專門分判商, 專業分判商]
  mainland: [专业分包]
  definition: A subcontractor for work that needs particular expertise or listing, such as lifts or curtain walls.
  definitionZh: 承辦升降機或幕牆等須具專門技術或名冊資格的工程的分包商。
  related: [subcontractor, nominated-subcontractor]
- en: direct contractor
  zh: 直接承建商
  synonyms: [separate contractor]
  zhSynonyms: [直判承建商]
  site: [直判]
  mainland: [独立承包商]
  definition: A contractor hired by the employer outside the main contract to work on the same site.
  definitionZh: 由僱主在總合約以外另行聘用，在同一工地施工的承建商。
  related: [main-contractor, attendance]
- en: joint venture
  zh: 聯營公司
  abbreviations: [JV]
  zhSynonyms: [聯營, 聯營體, 合營企業]
  mainland: [联合体]
  definition: Two or more firms that tender for and perform a contract together, usually with joint and several liability.
  definitionZh: 兩間或以上公司共同投標及履行合約的組合，通常須負共同及各別的法律責任。
  related: [contractor, parent-company-guarantee]
- en: engineer's representative
  zh: 工程師代表
  abbreviations: [ER]
  definition: The person on site who supervises the works and exercises the powers that the Engineer delegates.
  definitionZh: 駐工地監督工程，並行使工程師所轉授權力的人。
  related: [resident-engineer, contract-administrator]
- en: contract administrator
  zh: 合約管理人
  abbreviations: [CA]
  synonyms: [certifier, supervising officer]
  definition: The architect, engineer or surveyor who issues instructions and certificates, and must act fairly when deciding between the parties.
  definitionZh: 負責發出指示及證書的建築師、工程師或測量師，在雙方之間作決定時須公平行事。
  related: [architects-instruction, payment-certificate, employer]
- en: supervisor
  zh: 監督人
  synonyms: [NEC Supervisor]
  zhSynonyms: [工程監督]
  definition: Under NEC, the person who checks the work against the Scope, witnesses tests and notifies defects.
  definitionZh: 在新工程合約下，負責查核工程是否符合要求、見證測試及通知缺陷的人。
  related: [new-engineering-contract, defects-date, project-manager]
- en: subcontracting
  zh: 分判
  synonyms: [subletting, sublet]
  zhSynonyms: [分包, 外判]
  site: [判出去]
  definition: Engaging another firm to do part of the work while remaining liable for it.
  definitionZh: 聘用另一公司進行部分工程，但仍須對該工程負責。
  related: [subcontractor, multi-layer-subcontracting]
- en: multi-layer subcontracting
  zh: 多層分判
  synonyms: [multi-tier subcontracting]
  zhSynonyms: [多層分包]
  site: [判上判]
  mainland: [层层分包]
  definition: Passing work down through several tiers of subcontractors, a practice that public works contracts restrict.
  definitionZh: 把工程逐層轉判予多級分包商的做法；工務工程合約對此設有限制。
  related: [subcontracting, subcontractor-management-plan]
- en: public works
  zh: 工務工程
  synonyms: [government works]
  zhSynonyms: [公共工程, 政府工程]
  site: [政府工]
  definition: Construction funded by the Government and carried out through its works departments.
  definitionZh: 由政府撥款並經工務部門進行的建造工程。
  related: [public-works-programme, general-conditions-of-contract, technical-circular]
- en: main contract
  zh: 總合約
  synonyms: [head contract]
  zhSynonyms: [主合約, 總承包合約]
  mainland: [总承包合同]
  definition: The contract between the employer and the main contractor.
  definitionZh: 僱主與總承建商之間的合約。
  related: [subcontract, main-contractor]
- en: subcontract
  zh: 分包合約
  zhSynonyms: [分判合約]
  mainland: [分包合同]
  chapter: 652
  definition: A contract under which a contractor passes part of its work to another firm.
  definitionZh: 承建商把部分工程交由另一公司承辦的合約。
  related: [main-contract, back-to-back, subcontractor]
- en: lump sum contract
  zh: 總價合約
  synonyms: [fixed price contract]
  zhSynonyms: [固定總價合約]
  mainland: [总价合同, 总价包干]
  definition: A contract for defined work at one price, which changes only for variations and other stated events.
  definitionZh: 以單一總價承辦指明工程的合約，價格只因工程變更及其他訂明事件而調整。
  related: [remeasurement-contract, lump-sum]
- en: remeasurement contract
  zh: 按量付款合約
  synonyms: [measure and value contract, unit price contract]
  zhSynonyms: [重新計量合約]
  mainland: [单价合同]
  definition: A contract that pays for the quantities actually built at the tendered rates.
  definitionZh: 按實際完成的數量及投標單價付款的合約。
  related: [remeasurement, lump-sum-contract]
- en: term contract
  zh: 定期合約
  synonyms: [measured term contract, maintenance term contract]
  zhSynonyms: [定期保養合約, 固定期合約]
  definition: A contract for a set period under which jobs are ordered as needed and paid at scheduled rates.
  definitionZh: 在指定期間內按需要發出施工通知，並按單價表付款的合約。
  related: [works-order, schedule-of-rates]
- en: design and build
  zh: 設計及建造
  abbreviations: [D&B, DB]
  synonyms: [design-build]
  zhSynonyms: [設計連建造, 設計與建造]
  mainland: [设计施工总承包]
  definition: Procurement in which one contractor is responsible for both design and construction.
  definitionZh: 由同一承建商負責設計及施工的採購模式。
  related: [employers-requirements, contractors-proposals, turnkey-contract]
- en: design, build and operate
  zh: 設計、建造及營運
  abbreviations: [DBO]
  definition: Procurement in which the contractor designs and builds a facility funded by the employer, then runs it for a set term.
  definitionZh: 由僱主出資，承建商設計及建造設施，並在指定年期內營運的採購模式。
  related: [design-and-build, build-operate-transfer]
- en: build-operate-transfer
  zh: 建造、營運及移交
  abbreviations: [BOT]
  mainland: [建设-经营-转让]
  definition: A franchise under which a company finances and builds a facility, earns its income for a term and then hands it to the Government.
  definitionZh: 由公司融資興建設施，在專營期內賺取收入，期滿後移交政府的模式。
  related: [public-private-partnership, design-build-and-operate]
- en: turnkey contract
  zh: 全包式合約
  abbreviations: [EPC]
  synonyms: [engineering procurement and construction]
  zhSynonyms: [統包合約]
  mainland: [交钥匙合同, 工程总承包]
  definition: A contract to design, equip, build and commission a facility so that it is handed over ready to use.
  definitionZh: 涵蓋設計、設備採購、建造及調試，使設施移交時即可使用的合約。
  related: [design-and-build, fidic]
- en: cost reimbursable contract
  zh: 實報實銷合約
  synonyms: [cost plus contract, cost reimbursement contract]
  zhSynonyms: [成本加酬金合約]
  definition: A contract that pays the contractor its actual allowable cost plus a fee.
  definitionZh: 向承建商支付實際認可成本另加酬金的合約。
  related: [defined-cost, open-book-accounting, target-contract]
- en: target contract
  zh: 目標價合約
  abbreviations: [TCC]
  synonyms: [target cost contract]
  zhSynonyms: [目標成本合約, 目標價格合約]
  definition: A cost-based contract in which the parties share the difference between final cost and an agreed target.
  definitionZh: 按成本付款，並由雙方分擔或分享最終成本與議定目標之間差額的合約。
  related: [target-cost, pain-and-gain-share, main-option]
- en: guaranteed maximum price
  zh: 保證最高價格
  abbreviations: [GMP]
  zhSynonyms: [最高保證價]
  definition: A ceiling above which the contractor bears the cost, except for defined changes of scope.
  definitionZh: 合約價格的上限；除指明的範圍變更外，超出部分由承建商承擔。
  related: [target-contract, lump-sum-contract]
- en: management contracting
  zh: 管理承包
  synonyms: [management contract]
  definition: Procurement in which a contractor is paid a fee to manage the project and sublets all the construction in packages.
  definitionZh: 承建商收取酬金管理項目，並把全部施工分項判出的採購模式。
  related: [procurement, main-option]
- en: early contractor involvement
  zh: 承建商早期參與
  abbreviations: [ECI]
  definition: Appointing a contractor during design to advise on buildability, programme and cost.
  definitionZh: 在設計階段委聘承建商，就可建性、進度及成本提供意見。
  related: [two-stage-tendering, partnering]
- en: framework agreement
  zh: 框架協議
  synonyms: [framework contract]
  definition: An agreement that fixes the terms on which individual contracts may be placed over a period.
  definitionZh: 訂明在一段期間內批出個別合約所依據條款的協議。
  related: [term-contract, procurement]
- en: public-private partnership
  zh: 公私營合作
  abbreviations: [PPP]
  mainland: [政府和社会资本合作]
  definition: A long-term arrangement in which a private party shares in financing and providing a public facility or service.
  definitionZh: 私營機構參與融資及提供公共設施或服務的長期安排。
  related: [build-operate-transfer, procurement]
- en: partnering
  zh: 夥伴合作
  synonyms: [collaborative contracting]
  zhSynonyms: [伙伴合作]
  definition: A way of working in which project parties adopt shared goals and solve problems jointly.
  definitionZh: 項目各方訂立共同目標並一同解決問題的合作方式。
  related: [mutual-trust-and-co-operation, new-engineering-contract]
- en: consultancy agreement
  zh: 顧問合約
  synonyms: [consultancy contract, professional services contract]
  zhSynonyms: [顧問協議]
  mainland: [咨询合同]
  definition: The contract that sets out a consultant's services, fee and liability.
  definitionZh: 訂明顧問的服務、費用及法律責任的合約。
  related: [professional-fee, professional-indemnity-insurance]
- en: standard form of building contract
  zh: 建築合約標準格式
  abbreviations: [SFBC]
  synonyms: [private form, HKIA form, Agreement and Schedule of Conditions of Building Contract]
  zhSynonyms: [標準建築合約]
  definition: The conditions for private building work published jointly by Hong Kong's institutes of architects, construction managers and surveyors.
  definitionZh: 由香港建築師學會、香港營造師學會及香港測量師學會聯合出版，供私人建築工程使用的合約條款。
  related: [general-conditions-of-contract, architects-instruction, practical-completion]
- en: FIDIC
  zh: 國際諮詢工程師聯合會
  synonyms: [International Federation of Consulting Engineers, FIDIC contract]
  mainland: [菲迪克]
  definition: The international federation whose standard contracts, known by their cover colours, are widely used on overseas projects.
  definitionZh: 出版多款以封面顏色區分的標準合約的國際組織，其合約廣泛用於海外工程。
  related: [dispute-board, turnkey-contract]
- en: General Conditions of Contract
  zh: 一般合約條款
  abbreviations: [GCC]
  synonyms: [conditions of contract]
  zhSynonyms: [合約一般條款, 合約條款]
  mainland: [通用合同条款]
  definition: The standard clauses on the parties' rights and duties, particularly the Government's traditional forms for public works.
  definitionZh: 訂明雙方權責的標準條款，尤指政府工務工程的傳統合約條款。
  related: [special-conditions-of-contract, new-engineering-contract]
- en: Special Conditions of Contract
  zh: 特別合約條款
  abbreviations: [SCC]
  synonyms: [particular conditions]
  zhSynonyms: [合約特別條款]
  mainland: [专用合同条款]
  definition: Clauses for one project that amend or add to the general conditions.
  definitionZh: 為個別項目修訂或補充一般合約條款的條文。
  related: [general-conditions-of-contract, order-of-precedence]
- en: articles of agreement
  zh: 合約協議書
  synonyms: [form of agreement]
  zhSynonyms: [協議條款]
  mainland: [合同协议书]
  definition: The formal document that the parties execute, naming them, the works and the contract documents.
  definitionZh: 由雙方簽立的正式文件，列明立約各方、工程及合約文件。
  related: [contract-documents, deed]
- en: contract documents
  zh: 合約文件
  mainland: [合同文件]
  definition: The agreement, conditions, specification, drawings and pricing documents that together make up the contract.
  definitionZh: 共同構成合約的協議書、條款、規格、圖則及計價文件。
  related: [order-of-precedence, specification, contract-drawing]
- en: specification
  zh: 規格
  synonyms: [spec, specs, technical specification]
  zhSynonyms: [工程規格, 規格說明, 施工章程, 技術規格, 章程]
  mainland: [技术规范, 技术规格书]
  definition: The written requirements for materials, workmanship and testing.
  definitionZh: 有關物料、工藝及測試的書面要求。
  related: [general-specification, particular-specification]
- en: general specification
  zh: 一般規格
  abbreviations: [GS]
  synonyms: [General Specification for Building, General Specification for Civil Engineering Works]
  definition: An employer's standard specification that applies to all its contracts of one kind.
  definitionZh: 僱主適用於其所有同類合約的標準規格。
  related: [particular-specification, specification]
- en: particular specification
  zh: 特別規格
  abbreviations: [PS]
  zhSynonyms: [特定規格]
  definition: Requirements for one project that supplement and prevail over the general specification.
  definitionZh: 為個別項目訂立、補充並凌駕一般規格的要求。
  related: [general-specification, order-of-precedence]
- en: employer's requirements
  zh: 僱主要求
  abbreviations: [ER]
  synonyms: [client's requirements]
  zhSynonyms: [業主要求]
  mainland: [发包人要求]
  definition: The statement of function, performance and quality that a design and build contractor must satisfy.
  definitionZh: 設計及建造承建商必須達到的功能、性能及質素要求。
  related: [design-and-build, contractors-proposals]
- en: contractor's proposals
  zh: 承建商建議書
  mainland: [承包人建议书]
  definition: The design and methods that a contractor offers in response to the employer's requirements.
  definitionZh: 承建商因應僱主要求而提出的設計及施工方案。
  related: [employers-requirements, design-and-build]
- en: contract drawing
  zh: 合約圖則
  zhSynonyms: [合約圖]
  mainland: [合同图纸]
  definition: A drawing listed in the contract, showing the work that the contract sum covers.
  definitionZh: 合約內列明的圖則，顯示合約金額所涵蓋的工程。
  related: [tender-drawing, variation]
- en: letter of acceptance
  zh: 中標通知書
  abbreviations: [LOA]
  synonyms: [letter of award]
  zhSynonyms: [接納書, 接納標書通知書]
  definition: The employer's letter accepting a tender, which normally creates the contract.
  definitionZh: 僱主接納標書的函件，合約一般隨即成立。
  related: [contract-award, letter-of-intent]
- en: letter of intent
  zh: 意向書
  abbreviations: [LOI]
  definition: A letter stating an intention to contract, often authorising limited early work. Its legal effect depends on its wording.
  definitionZh: 表明有意訂約的函件，往往授權展開有限度的前期工作；其法律效力視乎措辭而定。
  related: [letter-of-acceptance, quantum-meruit]
- en: supplementary agreement
  zh: 補充協議
  abbreviations: [SA]
  synonyms: [supplemental agreement]
  zhSynonyms: [補充合約]
  definition: A later agreement that changes the terms of an existing contract.
  definitionZh: 其後訂立以修改現有合約條款的協議。
  related: [settlement-agreement, acceleration]
- en: order of precedence
  zh: 文件優先次序
  synonyms: [priority of documents]
  mainland: [合同文件解释顺序]
  definition: The ranking that decides which contract document prevails when they conflict.
  definitionZh: 合約文件互相矛盾時，決定以哪一份為準的次序。
  related: [discrepancy, contract-documents]
- en: discrepancy
  zh: 不符之處
  synonyms: [ambiguity, inconsistency]
  zhSynonyms: [差異, 歧義]
  definition: A conflict within or between contract documents, to be resolved by the contract administrator's instruction.
  definitionZh: 合約文件之內或之間的矛盾，須由合約管理人發出指示解決。
  related: [order-of-precedence, request-for-information]
- en: works
  zh: 工程
  synonyms: [the Works]
  definition: Everything that the contractor must construct and complete under the contract, including variations.
  definitionZh: 承建商根據合約須建造及完成的一切工作，包括工程變更。
  related: [permanent-works, section-of-the-works, temporary-works]
- en: permanent works
  zh: 永久工程
  zhSynonyms: [永久性工程]
  definition: The parts of the works that remain in place after completion.
  definitionZh: 竣工後保留在原位的工程部分。
  related: [works, temporary-works]
- en: section of the works
  zh: 工程分段
  mainland: [区段工程]
  definition: A part of the works that has its own completion date and liquidated damages.
  definitionZh: 訂有獨立竣工日期及算定損害賠償的一部分工程。
  related: [sectional-completion, liquidated-damages]
- en: technical circular
  zh: 技術通告
  abbreviations: [TC(W), TCW]
  synonyms: [works technical circular]
  zhSynonyms: [工務技術通告]
  definition: A Development Bureau directive that sets policy or procedure for public works.
  definitionZh: 發展局就工務工程政策或程序發出的指令。
  related: [public-works, development-bureau]
- en: New Engineering Contract
  zh: 新工程合約
  abbreviations: [NEC, NEC3, NEC4, ECC]
  synonyms: [Engineering and Construction Contract, NEC contract]
  definition: A family of contracts that stresses co-operation and early management of risk, widely used for Hong Kong public works.
  definitionZh: 強調合作及及早管理風險的合約系列，廣泛用於香港工務工程。
  related: [compensation-event, early-warning, main-option]
- en: contract data
  zh: 合約資料
  synonyms: [Contract Data Part one, Contract Data Part two]
  definition: The project-specific entries of an NEC contract, part one completed by the client and part two by the contractor.
  definitionZh: 新工程合約內個別項目的資料，第一部分由僱主填寫，第二部分由承建商填寫。
  related: [new-engineering-contract, scope]
- en: scope
  zh: 工程範圍
  abbreviations: [SOW]
  synonyms: [scope of works, Works Information]
  zhSynonyms: [工作範圍]
  mainland: [承包范围]
  definition: The description of the work required. In NEC4 it is the document that specifies the works and the constraints on providing them.
  definitionZh: 對所需工程的描述；在NEC4中指訂明工程要求及施工限制的文件。
  related: [site-information, specification]
- en: site information
  zh: 工地資料
  zhSynonyms: [地盤資料]
  definition: Under NEC, information about the site and its surroundings, used in judging what physical conditions were foreseeable.
  definitionZh: 在新工程合約下有關工地及其周邊的資料，用以判斷哪些實際情況屬可預見。
  related: [scope, unforeseen-ground-conditions]
- en: main option
  zh: 主要選項
  synonyms: [Option A, Option B, Option C, Option D, Option E, Option F]
  definition: The NEC pricing mechanism chosen for a contract, whether priced (A and B), target (C and D), cost reimbursable (E) or management (F).
  definitionZh: 新工程合約所選的計價機制，分為定價（A及B）、目標價（C及D）、實報實銷（E）及管理合約（F）。
  related: [secondary-option, target-contract, activity-schedule]
- en: secondary option
  zh: 次要選項
  synonyms: [X clause]
  definition: An optional NEC clause on a matter such as inflation, sectional completion, delay damages or retention.
  definitionZh: 新工程合約中可選用的條款，涉及通脹、分段竣工、延誤賠償或保留金等事宜。
  related: [main-option, z-clause]
- en: Z clause
  zh: 附加合約條款
  abbreviations: [ACC]
  synonyms: [additional conditions of contract, Option Z]
  zhSynonyms: [Z條款]
  definition: A clause that the client adds to the standard NEC conditions.
  definitionZh: 僱主在新工程合約標準條款以外加入的條文。
  related: [secondary-option, special-conditions-of-contract]
- en: mutual trust and co-operation
  zh: 互信合作
  synonyms: [spirit of mutual trust and co-operation]
  zhSynonyms: [互信互助]
  definition: The spirit in which NEC requires the parties, the project manager and the supervisor to act.
  definitionZh: 新工程合約要求雙方、項目經理及監督人行事時秉持的精神。
  related: [partnering, early-warning]
- en: early warning
  zh: 預警
  abbreviations: [EW, EWN]
  synonyms: [early warning notice]
  zhSynonyms: [預警通知, 早期預警]
  definition: An NEC notice given as soon as the contractor or project manager learns of a matter that could affect cost, time or performance.
  definitionZh: 在新工程合約下，承建商或項目經理得悉可能影響造價、工期或性能的事宜後須盡快發出的通知。
  related: [early-warning-register, early-warning-meeting, compensation-event]
- en: early warning register
  zh: 預警登記冊
  definition: The NEC4 record of notified early warning matters and the actions agreed to deal with them.
  definitionZh: NEC4下記錄已通知的預警事項及議定處理行動的登記冊。
  related: [early-warning, risk-register]
- en: early warning meeting
  zh: 預警會議
  synonyms: [risk reduction meeting]
  definition: An NEC meeting at which attendees look for ways to avoid or reduce a notified risk.
  definitionZh: 新工程合約下商討如何避免或減低已通知風險的會議。
  related: [early-warning, early-warning-register]
- en: compensation event
  zh: 補償事件
  abbreviations: [CE]
  zhSynonyms: [補償事項]
  definition: An event listed in an NEC contract whose effects on both price and time are assessed together, normally by quotation.
  definitionZh: 新工程合約所列的事件，其對價格及工期的影響須一併評估，通常以報價方式進行。
  related: [early-warning, defined-cost, time-bar, notification-of-compensation-event]
- en: project manager's instruction
  zh: 項目經理指示
  abbreviations: [PMI]
  definition: A written instruction under NEC, for example to change the Scope.
  definitionZh: 項目經理根據新工程合約發出的書面指示，例如更改工程範圍。
  related: [compensation-event, scope]
- en: accepted programme
  zh: 已接納施工計劃
  definition: The latest programme accepted by the NEC project manager, against which delay is assessed.
  definitionZh: 新工程合約項目經理最近接納的施工計劃，是評估延誤的依據。
  related: [programme, time-risk-allowance, compensation-event]
- en: key date
  zh: 關鍵日期
  abbreviations: [KD]
  definition: A contractual date by which a stated condition of the work must be met, often so that others can start.
  definitionZh: 合約訂明工程須達到指定狀況的日期，往往為了讓其他人士開工。
  related: [milestone, sectional-completion]
- en: period for reply
  zh: 回覆期限
  definition: The time stated in an NEC contract for answering a communication.
  definitionZh: 新工程合約訂明回覆通訊的時限。
  related: [contract-data, contractors-submission]
- en: time risk allowance
  zh: 時間風險預留
  abbreviations: [TRA]
  definition: Time included in activity durations for the contractor's own risks, shown on an NEC programme.
  definitionZh: 為承建商自身風險而計入工序工期的時間，須在新工程合約的施工計劃中顯示。
  related: [float, accepted-programme]
- en: defects date
  zh: 缺陷通知截止日期
  definition: Under NEC, the end of the period after completion in which defects may be notified.
  definitionZh: 在新工程合約下，竣工後可通知缺陷的期間屆滿之日。
  related: [defect-correction-period, defects-liability-period]
- en: defect correction period
  zh: 缺陷修正期
  definition: Under NEC, the time allowed for correcting each notified defect.
  definitionZh: 在新工程合約下，修正每項已通知缺陷的時限。
  related: [defects-date, rectification]
- en: programme
  zh: 施工計劃
  synonyms: [works programme, construction programme, schedule, program]
  zhSynonyms: [施工時間表, 工程進度表, 進度計劃]
  mainland: [施工进度计划]
  definition: A plan of the order and timing of the activities needed to complete the works.
  definitionZh: 列明完成工程所需工序的次序及時間的計劃。
  related: [master-programme, critical-path, bar-chart]
- en: master programme
  zh: 總施工計劃
  synonyms: [master schedule]
  zhSynonyms: [總進度表]
  mainland: [总进度计划]
  definition: The overall programme for the whole contract, from which detailed programmes are derived.
  definitionZh: 涵蓋整份合約的整體施工計劃，各詳細計劃均據此編製。
  related: [programme, rolling-programme]
- en: baseline programme
  zh: 基準施工計劃
  synonyms: [as-planned programme, baseline]
  mainland: [基准计划]
  definition: The original agreed programme, kept unchanged for measuring progress and delay.
  definitionZh: 原先議定並保持不變的施工計劃，用以量度進度及延誤。
  related: [as-built-programme, delay-analysis]
- en: rolling programme
  zh: 滾動施工計劃
  synonyms: [look-ahead programme, three-month rolling programme]
  mainland: [滚动计划]
  definition: A detailed short-term programme that is moved forward at each update.
  definitionZh: 每次更新時向前推展的短期詳細施工計劃。
  related: [master-programme, site-meeting]
- en: as-built programme
  zh: 實際施工時間表
  synonyms: [as-built schedule]
  definition: A record of the dates on which activities really started and finished.
  definitionZh: 各工序實際開始及完成日期的記錄。
  related: [baseline-programme, delay-analysis]
- en: bar chart
  zh: 甘特圖
  synonyms: [Gantt chart]
  zhSynonyms: [棒形圖]
  mainland: [横道图]
  definition: A programme format that shows each activity as a bar on a time scale.
  definitionZh: 在時間軸上以橫條表示各工序的施工計劃形式。
  related: [programme, critical-path]
- en: critical path
  zh: 關鍵路徑
  abbreviations: [CPM]
  synonyms: [critical path method]
  zhSynonyms: [關鍵路線]
  mainland: [关键线路]
  definition: The longest chain of dependent activities, any delay to which delays completion.
  definitionZh: 互相依賴的工序中歷時最長的一串，其中任何延誤都會推遲竣工。
  related: [float, delay-analysis, programme]
- en: float
  zh: 浮動時間
  synonyms: [total float, free float, slack]
  zhSynonyms: [浮時]
  mainland: [时差, 总时差]
  definition: The time by which an activity can slip without delaying completion or the next activity.
  definitionZh: 工序可推遲而不影響竣工或下一工序的時間。
  related: [critical-path, time-risk-allowance]
- en: milestone
  zh: 里程碑
  zhSynonyms: [進度指標]
  mainland: [节点]
  definition: A significant event marked on a programme, such as topping out or power-on.
  definitionZh: 施工計劃上標示的重要事件，例如平頂或通電。
  related: [key-date, milestone-payment]
- en: work breakdown structure
  zh: 工作分解結構
  abbreviations: [WBS]
  definition: A hierarchy that divides a project into packages for planning and cost control.
  definitionZh: 把項目逐級劃分為工作組合，以便規劃及控制成本的架構。
  related: [programme, activity-schedule]
- en: lead time
  zh: 訂貨期
  synonyms: [delivery lead time]
  zhSynonyms: [交貨期]
  site: [貨期]
  mainland: [供货周期]
  definition: The time from ordering an item to its arrival on site.
  definitionZh: 由訂購物品至運抵工地所需的時間。
  related: [programme, purchase-order]
- en: commencement date
  zh: 開工日期
  synonyms: [date for commencement, starting date]
  zhSynonyms: [動工日期]
  definition: The date from which the contractor is to start and the contract period runs.
  definitionZh: 承建商須開始施工、合約期亦開始計算的日期。
  related: [possession-of-site, contract-period]
- en: possession of site
  zh: 接管工地
  synonyms: [site possession, access date]
  zhSynonyms: [管有工地]
  site: [收地盤, 交地盤]
  mainland: [场地移交]
  definition: The contractor's right to occupy the site, given whole or in portions on stated dates.
  definitionZh: 承建商佔用工地的權利，可於指定日期一次過或分批給予。
  related: [commencement-date, extension-of-time]
- en: contract period
  zh: 合約期
  synonyms: [time for completion, construction period]
  zhSynonyms: [工期, 施工期]
  mainland: [合同工期]
  definition: The time allowed for completing the works, including any extension granted.
  definitionZh: 容許完成工程的時間，包括獲批的延期。
  related: [commencement-date, completion-date]
- en: completion date
  zh: 竣工日期
  synonyms: [date for completion]
  zhSynonyms: [完工日期, 合約完工日期]
  definition: The date by which the works must be complete, as extended under the contract.
  definitionZh: 工程必須完成的日期，可根據合約延後。
  related: [extension-of-time, liquidated-damages]
- en: practical completion
  zh: 實際竣工
  abbreviations: [PC]
  zhSynonyms: [實際完工]
  definition: The stage under a building contract at which the works are finished apart from trivial items and can be handed over.
  definitionZh: 在建築合約下，工程除瑣碎項目外已完成並可移交的階段。
  related: [substantial-completion, certificate-of-completion, defects-liability-period]
- en: substantial completion
  zh: 大致完工
  zhSynonyms: [大致完成, 大致竣工]
  mainland: [基本完工]
  definition: The stage at which the works can be used for their purpose and have passed required tests, with only minor work left.
  definitionZh: 工程已通過所需測試並可作預定用途，只餘少量工作的階段。
  related: [practical-completion, outstanding-works]
- en: sectional completion
  zh: 分段竣工
  synonyms: [phased completion]
  zhSynonyms: [分段完工, 分期完工]
  definition: Completion of defined parts of the works by separate contractual dates.
  definitionZh: 按合約所定的不同日期完成指明部分的工程。
  related: [section-of-the-works, partial-possession]
- en: partial possession
  zh: 局部接收
  synonyms: [early possession]
  definition: The employer's taking over of a part of the works before the whole is complete.
  definitionZh: 僱主在整項工程完成前接收其中一部分。
  related: [sectional-completion, handover]
- en: certificate of completion
  zh: 完工證明書
  synonyms: [completion certificate, practical completion certificate, taking-over certificate]
  zhSynonyms: [竣工證書, 完工證書]
  site: [完工紙]
  mainland: [工程接收证书]
  definition: The contract administrator's certificate of the completion date, which stops liquidated damages and starts the defects period.
  definitionZh: 合約管理人核證完工日期的文件；算定損害賠償自此停止計算，保養期亦隨即開始。
  related: [practical-completion, defects-liability-period, release-of-retention]
- en: handover
  zh: 移交
  synonyms: [handing over, taking over]
  zhSynonyms: [交收]
  site: [交場, 交樓]
  mainland: [交付]
  definition: Passing control of finished work, with its keys and records, to the employer or the next party.
  definitionZh: 把已完成的工程連同鎖匙及記錄交予僱主或下一方接管。
  related: [certificate-of-completion, defects-list]
- en: outstanding works
  zh: 未完成工程
  synonyms: [outstanding work]
  zhSynonyms: [餘下工程, 尚未完成工程]
  site: [手尾]
  mainland: [甩项工程, 尾工]
  definition: Minor work left at completion that the contractor undertakes to finish afterwards.
  definitionZh: 完工時尚餘而承建商承諾其後完成的少量工作。
  related: [substantial-completion, defects-list]
- en: defect
  zh: 缺陷
  synonyms: [defective work, snag]
  zhSynonyms: [欠妥之處, 瑕疵, 缺漏]
  mainland: [质量缺陷]
  definition: Work or material that does not comply with the contract.
  definitionZh: 不符合合約要求的工程或物料。
  related: [latent-defect, rectification, defects-list]
- en: latent defect
  zh: 潛在缺陷
  synonyms: [hidden defect]
  zhSynonyms: [隱蔽缺陷, 潛在欠妥之處]
  definition: A defect that reasonable inspection at completion would not have revealed.
  definitionZh: 竣工時經合理檢查仍不能發現的缺陷。
  related: [defect, limitation-period]
- en: defects list
  zh: 缺陷清單
  synonyms: [snag list, punch list, schedule of defects, snagging list, defect list]
  zhSynonyms: [執修清單, 缺漏清單]
  site: [執漏紙]
  mainland: [整改清单]
  definition: A list of the faults found on inspection that the contractor must put right.
  definitionZh: 列出檢查時發現而承建商須修妥的缺陷的清單。
  related: [defect, rectification]
- en: defects liability period
  zh: 保養期
  abbreviations: [DLP]
  synonyms: [maintenance period, defects notification period, warranty period]
  zhSynonyms: [保修期, 缺陷責任期, 執修期]
  definition: The period after completion, commonly a year, in which the contractor must return to repair defects.
  definitionZh: 竣工後承建商須回來修妥缺陷的期間，一般為一年。
  related: [maintenance-certificate, retention-money, defect]
- en: maintenance certificate
  zh: 保養證明書
  synonyms: [defects rectification certificate, certificate of making good defects, defects certificate]
  zhSynonyms: [保養期完工證明書]
  mainland: [缺陷责任期终止证书]
  definition: The certificate that the defects period has ended and the required repairs are done.
  definitionZh: 證明保養期已屆滿而所需修補已完成的文件。
  related: [defects-liability-period, release-of-retention]
- en: final certificate
  zh: 最終證書
  synonyms: [final payment certificate]
  zhSynonyms: [最終付款證書]
  mainland: [最终结清证书]
  definition: The last certificate under a contract, stating the balance due between the parties.
  definitionZh: 根據合約簽發的最後一份證書，列明雙方之間應付的餘額。
  related: [final-account, final-payment]
- en: rectification
  zh: 修正
  synonyms: [making good, remedial works, defect rectification, make good, patching]
  zhSynonyms: [修補, 補救工程, 修復, 修葺]
  site: [執修, 執漏, 執手尾]
  mainland: [整改, 返修]
  definition: Repairing or replacing defective work so that it meets the contract.
  definitionZh: 修理或更換有缺陷的工程，使其符合合約要求。
  related: [defect, defects-list]
- en: progress
  zh: 進度
  synonyms: [rate of progress]
  zhSynonyms: [工程進度]
  definition: How much of the work has been done compared with the programme.
  definitionZh: 與施工計劃相比，工程已完成的程度。
  related: [programme, progress-report, delay]
- en: claim
  zh: 申索
  synonyms: [contractual claim]
  zhSynonyms: [索償]
  mainland: [索赔]
  chapter: 370
  definition: A demand for extra time or money under the contract or for its breach.
  definitionZh: 根據合約或因違約而提出的延期或額外款項要求。
  related: [notice-of-claim, extension-of-time, loss-and-expense]
- en: notice of claim
  zh: 申索通知
  synonyms: [claim notice, notice of intention to claim]
  zhSynonyms: [索償通知]
  mainland: [索赔意向通知书]
  definition: Written notice, within the contractual time limit, that a party intends to claim for an event.
  definitionZh: 在合約時限內發出，表明擬就某事件提出申索的書面通知。
  related: [time-bar, condition-precedent]
- en: extension of time
  zh: 延長工期
  abbreviations: [EOT]
  synonyms: [time extension]
  zhSynonyms: [延期, 工期延長, 延長合約期]
  mainland: [工期顺延, 工期索赔]
  definition: A postponement of the completion date for delay that the contract excuses, relieving the contractor of liquidated damages for that time.
  definitionZh: 因合約容許的延誤而推遲竣工日期，使承建商毋須就該段時間支付算定損害賠償。
  related: [excusable-delay, liquidated-damages, delay-analysis]
- en: delay
  zh: 延誤
  synonyms: [slippage]
  zhSynonyms: [工程延誤, 延遲, 滯後]
  site: [脫期]
  mainland: [工期延误]
  definition: Lateness of an activity or of completion compared with the programme or contract date.
  definitionZh: 工序或竣工較施工計劃或合約日期為遲。
  related: [extension-of-time, concurrent-delay, critical-path]
- en: excusable delay
  zh: 可寬免延誤
  mainland: [可原谅延误]
  definition: Delay for which the contract gives an extension of time, with or without money.
  definitionZh: 合約容許延長工期的延誤，但不一定有金錢補償。
  related: [compensable-delay, culpable-delay]
- en: compensable delay
  zh: 可獲補償延誤
  synonyms: [employer delay]
  mainland: [可补偿延误]
  definition: Delay at the employer's risk for which the contractor recovers its cost as well as time.
  definitionZh: 屬僱主風險的延誤，承建商可同時獲得延期及費用補償。
  related: [excusable-delay, prolongation-cost]
- en: culpable delay
  zh: 承建商責任延誤
  synonyms: [contractor delay, non-excusable delay]
  mainland: [不可原谅延误]
  definition: Delay for which the contractor is responsible and gets no extension of time.
  definitionZh: 須由承建商負責而不獲延長工期的延誤。
  related: [liquidated-damages, excusable-delay]
- en: concurrent delay
  zh: 同期延誤
  synonyms: [concurrency]
  zhSynonyms: [並行延誤]
  mainland: [共同延误]
  definition: Delay to completion caused at the same time by an employer's risk and a contractor's risk.
  definitionZh: 由僱主風險事件及承建商風險事件同時造成的竣工延誤。
  related: [delay-analysis, extension-of-time]
- en: delay analysis
  zh: 延誤分析
  synonyms: [forensic schedule analysis]
  definition: A study of programmes and records to find which events delayed completion and by how much.
  definitionZh: 研究施工計劃及記錄，以確定哪些事件延誤竣工及延誤多久。
  related: [time-impact-analysis, windows-analysis, critical-path]
- en: time impact analysis
  zh: 時間影響分析
  abbreviations: [TIA]
  definition: A method that inserts a delay event into the programme as updated at that time to predict its effect.
  definitionZh: 把延誤事件加入當時已更新的施工計劃，以推算其影響的方法。
  related: [delay-analysis, windows-analysis]
- en: windows analysis
  zh: 時段分析
  synonyms: [time slice analysis]
  mainland: [窗口分析法]
  definition: A method that divides the project into periods and examines the critical delay in each.
  definitionZh: 把工期分為若干時段，逐段審視關鍵延誤的方法。
  related: [delay-analysis, as-built-programme]
- en: inclement weather
  zh: 惡劣天氣
  synonyms: [adverse weather, bad weather]
  mainland: [异常恶劣气候条件]
  definition: Weather such as heavy rain or a typhoon that hinders work and may give an extension of time.
  definitionZh: 妨礙施工並可能構成延期理由的天氣，例如暴雨或颱風。
  related: [extension-of-time, excusable-delay]
- en: force majeure
  zh: 不可抗力
  definition: An exceptional event beyond the parties' control that excuses performance to the extent the contract provides.
  definitionZh: 雙方無法控制的特殊事件，可在合約訂明的範圍內免除履約責任。
  related: [frustration, excepted-risks]
- en: unforeseen ground conditions
  zh: 不可預見的地質情況
  synonyms: [unforeseen physical conditions, differing site conditions]
  mainland: [不利物质条件]
  definition: Ground or obstructions that an experienced contractor would not have expected. The contract decides who bears the risk.
  definitionZh: 有經驗的承建商亦未能預料的地層或障礙物，其風險由哪一方承擔視乎合約而定。
  related: [site-information, compensation-event]
- en: liquidated damages
  zh: 算定損害賠償
  abbreviations: [LD, LDs, LAD]
  synonyms: [delay damages, liquidated and ascertained damages]
  zhSynonyms: [預定損害賠償, 違約賠償金, 延誤賠償, 過期罰款, 算定損害賠償金, 逾期罰款]
  mainland: [误期赔偿费, 逾期竣工违约金]
  definition: A sum fixed in the contract, usually per day, that the contractor pays for late completion without proof of actual loss.
  definitionZh: 合約預先訂定、通常按日計算的款額，承建商逾期竣工即須支付，僱主毋須證明實際損失。
  related: [extension-of-time, completion-date, time-at-large]
- en: time at large
  zh: 工期不受限定
  definition: The position when no completion date can be enforced, so that the contractor need only finish within a reasonable time.
  definitionZh: 沒有可強制執行的竣工日期，承建商只須在合理時間內完工的情況。
  related: [prevention-principle, liquidated-damages]
- en: prevention principle
  zh: 妨礙原則
  zhSynonyms: [阻礙原則]
  definition: The rule that a party cannot insist on an obligation that it has itself prevented the other from performing.
  definitionZh: 一方如自己妨礙了對方履行某項責任，便不能堅持對方須履行該責任的原則。
  related: [time-at-large, extension-of-time]
- en: loss and expense
  zh: 損失及開支
  abbreviations: [L&E]
  synonyms: [direct loss and/or expense]
  zhSynonyms: [損失及費用]
  mainland: [费用索赔]
  definition: Money recoverable under the contract when matters at the employer's risk delay or disturb progress.
  definitionZh: 因屬僱主風險的事宜延誤或干擾進度，而可根據合約追討的款項。
  related: [prolongation-cost, disruption, claim]
- en: prolongation cost
  zh: 工期延長費用
  synonyms: [prolongation, prolongation claim]
  zhSynonyms: [延期費用]
  definition: The extra time-related cost of staying on site longer because of compensable delay.
  definitionZh: 因可獲補償延誤而須延長留駐工地所產生、與時間相關的額外費用。
  related: [time-related-charge, compensable-delay]
- en: disruption
  zh: 施工干擾
  synonyms: [loss of productivity]
  zhSynonyms: [工效損失]
  mainland: [降效]
  definition: Disturbance of the planned way of working that lowers productivity, whether or not completion is delayed.
  definitionZh: 原定施工方式受干擾以致生產力下降，不論竣工有否延誤。
  related: [loss-and-expense, contemporary-records]
- en: acceleration
  zh: 加快工程
  zhSynonyms: [加速施工, 加快施工]
  site: [趕工, 追進度]
  definition: Speeding up work by adding resources, overtime or resequencing, in order to finish earlier or recover delay.
  definitionZh: 以增加資源、加班或重排工序加快施工，務求提早完工或追回延誤。
  related: [mitigation, supplementary-agreement]
- en: mitigation
  zh: 減輕損失
  synonyms: [duty to mitigate, delay mitigation]
  mainland: [减损义务]
  definition: Reasonable steps that an affected party takes to limit delay or loss.
  definitionZh: 受影響一方為減少延誤或損失而採取的合理措施。
  related: [acceleration, damages]
- en: idling
  zh: 閒置
  synonyms: [standing time, idle time, standby]
  mainland: [窝工]
  definition: Paid time in which labour or plant cannot work because of a hold-up.
  definitionZh: 人手或機械因受阻而無法工作，但仍須支付費用的時間。
  related: [disruption, plant-cost]
- en: global claim
  zh: 整體申索
  synonyms: [total cost claim, rolled-up claim]
  mainland: [总索赔, 一揽子索赔]
  definition: A claim that attributes one total loss to many events without linking each cause to its effect.
  definitionZh: 把一筆總損失歸因於多宗事件，而沒有逐一證明因果關係的申索。
  related: [claim, substantiation]
- en: Hudson formula
  zh: 哈德遜公式
  synonyms: [Hudson's formula]
  definition: A formula that estimates head office overheads and profit lost during delay from the percentage in the tender.
  definitionZh: 以標書內的百分率估算延誤期間損失的總部管理費用及利潤的公式。
  related: [head-office-overheads, prolongation-cost]
- en: finance charges
  zh: 融資費用
  synonyms: [financing charges]
  zhSynonyms: [財務費用]
  definition: Interest paid or forgone because a party was kept out of money due to it.
  definitionZh: 一方因未能如期收到應得款項而支付或損失的利息。
  related: [loss-and-expense, working-capital]
- en: contemporary records
  zh: 同期記錄
  synonyms: [contemporaneous records]
  zhSynonyms: [即時記錄, 同期紀錄]
  definition: Diaries, photographs and resource returns made at the time of an event and relied on to prove a claim.
  definitionZh: 事件發生時所作的日誌、相片及資源報表，用以證明申索。
  related: [substantiation, site-diary]
- en: substantiation
  zh: 證明資料
  synonyms: [particulars of claim, supporting documents]
  zhSynonyms: [佐證]
  mainland: [索赔证据]
  definition: The records and calculations that show a claim's cause, entitlement and amount.
  definitionZh: 顯示申索的成因、理據及款額的記錄和計算。
  related: [contemporary-records, claim]
- en: time bar
  zh: 時限條款
  synonyms: [time-barred]
  zhSynonyms: [喪失時效]
  mainland: [逾期失权]
  definition: A provision that extinguishes a claim if notice is not given within a stated time.
  definitionZh: 訂明如不在指定時間內發出通知即喪失申索權的條文。
  related: [notice-of-claim, condition-precedent]
- en: condition precedent
  zh: 先決條件
  abbreviations: [CP]
  definition: A requirement that must be met before a right or obligation arises.
  definitionZh: 某項權利或責任產生前必須符合的要求。
  related: [time-bar, claim-handling-procedure]
- en: variation
  zh: 工程變更
  synonyms: [change, varied work]
  zhSynonyms: [工程更改, 更改工程, 改動工程]
  site: [後加工程]
  mainland: [设计变更]
  definition: An instructed change to the design, quality, quantity or sequence of the works.
  definitionZh: 按指示對工程的設計、質素、數量或次序作出的改動。
  related: [variation-order, valuation-of-variations, omission]
- en: variation order
  zh: 工程變更指令
  abbreviations: [VO]
  synonyms: [change order]
  zhSynonyms: [更改令, 工程更改令, 變更指示, 工程更改指令, 更改指令]
  mainland: [工程变更单, 变更令]
  definition: The written instruction that requires the contractor to carry out a variation.
  definitionZh: 要求承建商進行工程變更的書面指示。
  related: [variation, architects-instruction, valuation-of-variations]
- en: suspension of works
  zh: 暫停工程
  synonyms: [work stoppage]
  zhSynonyms: [停工, 暫時停工]
  mainland: [暂停施工]
  definition: A temporary stop to all or part of the works, by instruction or under a contractual right.
  definitionZh: 按指示或根據合約權利暫時停止全部或部分工程。
  related: [right-to-suspend, idling]
- en: termination
  zh: 終止合約
  synonyms: [determination of employment, termination for convenience]
  zhSynonyms: [解除合約]
  mainland: [合同解除]
  definition: Ending the contract or the contractor's employment before the works are complete.
  definitionZh: 在工程完成前終止合約或終止聘用承建商。
  related: [repudiation, re-entry, insolvency]
- en: re-entry
  zh: 重收
  synonyms: [forfeiture]
  zhSynonyms: [收回工地, 重收土地, 收回合約]
  definition: The employer's taking back of a site from a defaulting contractor, or the Government's taking back of land for breach of its lease.
  definitionZh: 僱主從違約承建商收回工地，或政府因承租人違反地契而收回土地。
  related: [termination, lease-enforcement]
- en: breach of contract
  zh: 違約
  synonyms: [default]
  zhSynonyms: [違反合約]
  definition: Failure to perform a contractual obligation without lawful excuse.
  definitionZh: 沒有合法辯解而不履行合約責任。
  related: [damages, repudiation]
- en: repudiation
  zh: 悔約
  synonyms: [repudiatory breach]
  zhSynonyms: [毀約, 廢除性違約]
  mainland: [根本违约]
  definition: A refusal to perform, or a breach so serious, that the other party may treat the contract as ended.
  definitionZh: 拒絕履約或嚴重違約，以致另一方有權視合約為已終止。
  related: [termination, breach-of-contract]
- en: frustration
  zh: 合約受挫失效
  zhSynonyms: [合約落空]
  definition: Discharge of a contract when an unforeseen event makes performance impossible or radically different.
  definitionZh: 因不可預見的事件令合約無法履行或性質徹底改變，合約因而解除。
  related: [force-majeure, termination]
- en: damages
  zh: 損害賠償
  synonyms: [general damages, unliquidated damages]
  zhSynonyms: [賠償]
  definition: Money awarded to compensate for loss caused by a breach of contract or a tort.
  definitionZh: 為彌補違約或侵權所致損失而判給的款項。
  related: [liquidated-damages, mitigation]
- en: quantum meruit
  zh: 按勞計酬
  zhSynonyms: [合理報酬]
  definition: A reasonable sum for work done where no price was agreed or no contract was formed.
  definitionZh: 在沒有議定價格或合約未有成立時，就已做工作應得的合理款額。
  related: [letter-of-intent, fair-valuation]
- en: negligence
  zh: 疏忽
  synonyms: [professional negligence]
  zhSynonyms: [專業疏忽]
  mainland: [过失]
  definition: A failure to take reasonable care that causes damage to someone owed a duty of care.
  definitionZh: 沒有採取合理的謹慎措施，以致應受謹慎責任保障的人蒙受損害。
  related: [duty-of-care, professional-indemnity-insurance]
- en: duty of care
  zh: 謹慎責任
  mainland: [注意义务]
  definition: The legal obligation to take reasonable care to avoid foreseeable harm to others.
  definitionZh: 採取合理謹慎措施，避免對他人造成可預見傷害的法律責任。
  related: [negligence, reasonable-skill-and-care]
- en: fitness for purpose
  zh: 切合用途
  synonyms: [fit for purpose]
  zhSynonyms: [適合用途]
  definition: An obligation that the finished work will achieve its intended use, however much care was taken.
  definitionZh: 保證完成的工程能達到預定用途的責任，不論是否已謹慎行事。
  related: [reasonable-skill-and-care, design-and-build]
- en: reasonable skill and care
  zh: 合理技能及謹慎
  definition: The standard of an ordinarily competent member of the profession, which designers must meet.
  definitionZh: 設計人員須達到的水平，即該專業一般稱職成員應有的水平。
  related: [fitness-for-purpose, negligence]
- en: indemnity
  zh: 彌償
  synonyms: [indemnify, hold harmless]
  zhSynonyms: [彌償保證]
  definition: A promise to make good another party's loss or liability arising from stated matters.
  definitionZh: 承諾補償另一方因指明事宜而蒙受的損失或承擔的法律責任。
  related: [third-party-liability-insurance, limitation-of-liability]
- en: limitation of liability
  zh: 責任限制
  synonyms: [liability cap]
  zhSynonyms: [責任上限]
  definition: A clause that caps or excludes what one party can recover from the other.
  definitionZh: 限定或排除一方可向另一方追討的賠償的條文。
  related: [indemnity, damages]
- en: limitation period
  zh: 時效期
  zhSynonyms: [訴訟時效]
  definition: The time for starting legal action, generally six years from breach for a simple contract and twelve for a deed.
  definitionZh: 提出法律訴訟的期限；簡單合約一般為違約起計六年，契據則為十二年。
  related: [deed, latent-defect]
- en: novation
  zh: 約務更替
  synonyms: [novation agreement]
  zhSynonyms: [合約更替]
  mainland: [合同概括转让]
  definition: Replacing one party to a contract with another by consent of all, transferring both rights and obligations.
  definitionZh: 經各方同意由新的一方取代原立約方，權利及責任一併轉移。
  related: [assignment, design-and-build]
- en: assignment
  zh: 轉讓
  zhSynonyms: [權益轉讓, 轉讓契]
  definition: The transfer of contractual rights, or of an interest in land, to another person.
  definitionZh: 把合約權利或土地權益轉移予他人。
  related: [novation, collateral-warranty]
- en: privity of contract
  zh: 合約相對性
  zhSynonyms: [合約關係原則]
  definition: The rule that only its parties can enforce a contract, subject to third party rights given by statute.
  definitionZh: 只有立約方才可強制執行合約的原則，但法例賦予第三者的權利除外。
  related: [collateral-warranty, assignment]
- en: back-to-back
  zh: 背對背條款
  synonyms: [back to back contract]
  mainland: [背靠背条款]
  definition: Subcontract terms that mirror the main contract so that its obligations and risks pass down.
  definitionZh: 與總合約相對應的分包合約條款，使責任及風險轉移至下層。
  related: [subcontract, conditional-payment-provision]
- en: implied term
  zh: 隱含條款
  mainland: [默示条款]
  definition: A term that is not written in a contract but is read into it by law or necessity.
  definitionZh: 合約沒有明文寫出，但因法律規定或實際需要而視為包含的條款。
  related: [contract, fitness-for-purpose]
- en: waiver
  zh: 放棄權利
  zhSynonyms: [棄權, 寬免]
  definition: Giving up a contractual right by words or conduct.
  definitionZh: 以言詞或行為放棄某項合約權利。
  related: [time-bar, without-prejudice]
- en: deed
  zh: 契據
  synonyms: [contract under seal]
  zhSynonyms: [蓋印合約]
  definition: A formally executed document that binds without consideration and carries a longer limitation period.
  definitionZh: 以正式方式簽立的文件，毋須代價即具約束力，時效期亦較長。
  related: [limitation-period, articles-of-agreement]
- en: insolvency
  zh: 無力償債
  zhSynonyms: [資不抵債]
  definition: Inability to pay debts as they fall due, commonly a ground for termination.
  definitionZh: 無法償還到期債務的狀況，通常構成終止合約的理由。
  related: [termination, performance-bond, liquidation]
- en: without prejudice
  zh: 無損權利
  abbreviations: [WP]
  zhSynonyms: [不損害權利, 無損權益]
  definition: A label for genuine settlement communications, which generally cannot be used as evidence of liability.
  definitionZh: 用於真誠和解通訊的字眼；該等通訊一般不得用作法律責任的證據。
  related: [settlement-agreement, mediation]
- en: ex gratia payment
  zh: 特惠付款
  synonyms: [ex gratia claim]
  zhSynonyms: [特惠金]
  definition: A payment made as a matter of goodwill, without legal obligation or admission.
  definitionZh: 出於善意而作出的付款，並無法律責任，亦不代表承認責任。
  related: [claim, settlement-agreement]
- en: care of the works
  zh: 照管工程
  mainland: [工程照管]
  definition: The contractor's responsibility for loss of or damage to the works until completion.
  definitionZh: 承建商在竣工前對工程的損失或損壞所負的責任。
  related: [excepted-risks, contractors-all-risks-insurance]
- en: excepted risks
  zh: 除外風險
  synonyms: [employer's risks]
  definition: Listed causes of damage, such as war or the employer's design, for which the contractor is not responsible.
  definitionZh: 合約列明承建商毋須負責的損壞成因，例如戰爭或僱主的設計。
  related: [care-of-the-works, force-majeure]
- en: insurance policy
  zh: 保險單
  synonyms: [policy]
  zhSynonyms: [保單]
  definition: The contract stating what an insurer covers, with its limits, exclusions and conditions.
  definitionZh: 列明保險人的承保範圍、限額、不保事項及條件的合約。
  related: [insurance-premium, excess]
- en: contractors' all risks insurance
  zh: 承建商全險
  abbreviations: [CAR]
  synonyms: [CAR insurance, contractor's all risk, builder's risk insurance]
  zhSynonyms: [工程全險, 承建商全險保險, 建築工程全險, 工程保險]
  site: [全保]
  mainland: [建筑工程一切险]
  definition: Insurance against accidental loss of or damage to the works and materials, usually with a third party liability section.
  definitionZh: 承保工程及物料意外損失或損壞的保險，通常附有第三者責任保障。
  related: [care-of-the-works, third-party-liability-insurance]
- en: third party liability insurance
  zh: 第三者責任保險
  abbreviations: [TPL]
  synonyms: [public liability insurance]
  zhSynonyms: [公眾責任保險, 第三者保險]
  site: [三保]
  definition: Insurance against liability for injury to the public or damage to others' property.
  definitionZh: 承保因公眾受傷或他人財物受損而須負的法律責任的保險。
  related: [contractors-all-risks-insurance, employees-compensation-insurance]
- en: professional indemnity insurance
  zh: 專業彌償保險
  abbreviations: [PII, PI]
  synonyms: [PI insurance]
  zhSynonyms: [專業責任保險]
  mainland: [职业责任保险]
  definition: Insurance against liability for negligent design or advice, normally covering claims made during the policy period.
  definitionZh: 承保因設計或意見有疏忽而須負的法律責任的保險，一般保障保險期內提出的申索。
  related: [negligence, consultancy-agreement]
- en: owner-controlled insurance programme
  zh: 業主統籌保險計劃
  abbreviations: [OCIP]
  synonyms: [employer-arranged insurance]
  definition: Project insurance bought by the employer to cover itself and all the contractors.
  definitionZh: 由僱主投購，保障其本身及所有承建商的項目保險。
  related: [contractors-all-risks-insurance, insurance-policy]
- en: insurance premium
  zh: 保費
  zhSynonyms: [保險費]
  definition: The price paid for insurance, often a percentage of the contract value.
  definitionZh: 為投購保險而支付的費用，往往按合約價值的百分率計算。
  related: [insurance-policy, preliminaries]
- en: excess
  zh: 自負額
  synonyms: [deductible, policy excess]
  site: [墊底費]
  mainland: [免赔额]
  definition: The first part of each loss, which the insured bears itself.
  definitionZh: 每宗損失中須由受保人自行承擔的首筆款額。
  related: [insurance-policy, loss-adjuster]
- en: loss adjuster
  zh: 公證行
  zhSynonyms: [保險公證人, 理賠師]
  mainland: [保险公估人]
  definition: A specialist appointed by an insurer to investigate a loss and assess the amount payable.
  definitionZh: 受保險人委託調查損失並評估賠償額的專業人士或公司。
  related: [insurance-policy, excess]
- en: subrogation
  zh: 代位權
  mainland: [代位求偿权]
  definition: An insurer's right, after paying a claim, to pursue the person responsible in the insured's name.
  definitionZh: 保險人賠償後，以受保人名義向責任方追討的權利。
  related: [insurance-policy, indemnity]
- en: performance bond
  zh: 履約保證書
  synonyms: [surety bond, performance guarantee, bond]
  zhSynonyms: [履約保證, 履約保證金, 履約擔保]
  mainland: [履约保函]
  definition: A bank's or insurer's undertaking to pay the employer up to a stated sum if the contractor fails to perform.
  definitionZh: 銀行或保險公司承諾在承建商不履約時，向僱主支付不超過指定款額的文件。
  related: [on-demand-bond, default-bond, surety]
- en: on-demand bond
  zh: 即付保證書
  synonyms: [demand guarantee, unconditional bond]
  mainland: [见索即付保函]
  definition: A bond payable on a compliant written demand, without proof of default.
  definitionZh: 收到符合規定的書面要求即須付款，毋須證明違約的保證書。
  related: [default-bond, performance-bond]
- en: default bond
  zh: 違約保證書
  synonyms: [conditional bond]
  mainland: [有条件保函]
  definition: A bond payable only once breach and resulting loss are established.
  definitionZh: 須先證明違約及所致損失才須付款的保證書。
  related: [on-demand-bond, surety]
- en: advance payment bond
  zh: 預付款保證書
  synonyms: [advance payment guarantee]
  mainland: [预付款保函]
  definition: Security for the repayment of money paid before the work is done.
  definitionZh: 保證施工前預付的款項得以償還的文件。
  related: [advance-payment, on-demand-bond]
- en: retention bond
  zh: 保留金保證書
  mainland: [质量保函]
  definition: A bond given in place of cash retention.
  definitionZh: 用以代替扣起現金作保留金的保證書。
  related: [retention-money, performance-bond]
- en: tender bond
  zh: 投標保證書
  synonyms: [bid bond, tender deposit]
  zhSynonyms: [投標保證金]
  mainland: [投标保函]
  definition: Security that is forfeited if a tenderer withdraws or refuses to sign the contract.
  definitionZh: 投標者撤回標書或拒絕簽約時會被沒收的保證。
  related: [tender-validity-period, performance-bond]
- en: parent company guarantee
  zh: 母公司擔保
  abbreviations: [PCG]
  zhSynonyms: [母公司保證書]
  definition: A holding company's promise to answer for its subsidiary's performance of a contract.
  definitionZh: 控權公司就其附屬公司履行合約而作出的擔保。
  related: [performance-bond, surety]
- en: surety
  zh: 擔保人
  synonyms: [guarantor, bondsman]
  zhSynonyms: [保證人]
  definition: The bank, insurer or other person that answers for another's default under a bond or guarantee.
  definitionZh: 根據保證書為他人的違約承擔責任的銀行、保險公司或其他人士。
  related: [performance-bond, default-bond]
- en: warranty
  zh: 保用證
  synonyms: [guarantee, product warranty]
  zhSynonyms: [保養證書, 保證]
  mainland: [质保书]
  definition: A written promise to repair or replace work or a product that fails within a stated period, common for waterproofing.
  definitionZh: 承諾在指定期間內修理或更換失效工程或產品的文件，常見於防水工程。
  related: [collateral-warranty, latent-defect]
- en: collateral warranty
  zh: 附屬保證
  synonyms: [direct warranty, deed of warranty]
  zhSynonyms: [附帶保證]
  definition: A side contract that gives an employer, funder or buyer direct rights against a subcontractor or consultant.
  definitionZh: 讓僱主、融資方或買家可直接向分包商或顧問追究的附帶合約。
  related: [privity-of-contract, warranty]
- en: Construction Industry Security of Payment Ordinance
  zh: 建造業付款保障條例
  abbreviations: [SOP, SOPL, SOPO, CISOP, CISOPO]
  synonyms: [security of payment, security of payment legislation, Cap. 652]
  zhSynonyms: [付款保障, 付款保障條例]
  definition: The Ordinance (Cap. 652) that bans conditional payment terms and gives rights to progress payments, adjudication and suspension under covered contracts.
  definitionZh: 香港法例第652章，就所涵蓋的合約禁止有條件付款條文，並賦予收取進度款、提出審裁及暫停工作的權利。
  related: [payment-claim, adjudication, conditional-payment-provision, right-to-suspend]
- en: payment claim
  zh: 付款申索
  chapter: 652
  definition: A written claim for a progress payment that identifies the work and states the amount and how it is calculated.
  definitionZh: 要求支付進度款的書面申索，須指出有關工作，並述明款額及計算方法。
  related: [payment-response, claimed-amount, billing-date]
- en: payment response
  zh: 付款回應
  chapter: 652
  definition: The paying party's written answer to a payment claim, stating what it admits and why that differs from the claim.
  definitionZh: 付款方對付款申索的書面答覆，述明認付的款額及與申索有差異的理由。
  related: [payment-claim, admitted-amount, payment-dispute]
- en: progress payment
  zh: 進度款
  zhSynonyms: [工程進度款]
  chapter: 652
  definition: A payment for construction work carried out, or related goods and services supplied, under a construction contract.
  definitionZh: 就根據建造合約已進行的建造工作或已供應的相關貨品及服務而支付的款項。
  related: [interim-payment, payment-claim]
- en: billing date
  zh: 發單日
  chapter: 652
  definition: The date from which a payment claim may be served for a progress payment.
  definitionZh: 可就某筆進度款送達付款申索的起始日期。
  related: [payment-claim, progress-payment]
- en: claimed amount
  zh: 申索款額
  chapter: 652
  definition: The sum that a payment claim says is due.
  definitionZh: 付款申索中聲稱應獲支付的款額。
  related: [admitted-amount, payment-claim]
- en: admitted amount
  zh: 認付款額
  chapter: 652
  definition: The sum that the paying party accepts as due in its payment response.
  definitionZh: 付款方在付款回應中承認應付的款額。
  related: [claimed-amount, payment-response]
- en: payment dispute
  zh: 付款爭議
  chapter: 652
  definition: A dispute that arises when a payment claim is contested or unanswered, or the admitted amount is not paid on time.
  definitionZh: 因付款申索受到爭議或不獲回應，或認付款額未有如期支付而產生的爭議。
  related: [adjudication, payment-response]
- en: conditional payment provision
  zh: 有條件付款條文
  synonyms: [pay when paid, pay if paid]
  zhSynonyms: [先收款後付款]
  chapter: 652
  definition: A term that makes payment depend on the payer being paid by someone else. It is unenforceable in contracts covered by the security of payment law.
  definitionZh: 以付款方先獲他人付款作為付款條件的條文；在付款保障法例涵蓋的合約中不能強制執行。
  related: [back-to-back, construction-industry-security-of-payment-ordinance]
- en: claim handling procedure
  zh: 申索處理程序
  chapter: 652
  definition: The contractual steps for assessing a claim for additional payment, which generally come before adjudication of that claim.
  definitionZh: 合約內評估額外款項申索的程序，一般須先經此程序才可就該申索提出審裁。
  related: [claim, payment-dispute]
- en: adjudication
  zh: 審裁
  synonyms: [adjudication proceedings, statutory adjudication]
  zhSynonyms: [審裁程序]
  definition: A fast procedure in which an independent person decides a dispute, binding unless it is later settled or decided in arbitration or court.
  definitionZh: 由獨立人士迅速裁定爭議的程序；除非其後和解或經仲裁或法院判決，否則裁定具約束力。
  related: [adjudicator, determination, arbitration]
- en: adjudicator
  zh: 審裁員
  chapter: 652
  definition: The independent person appointed to decide a payment dispute in adjudication.
  definitionZh: 獲委任在審裁中裁定付款爭議的獨立人士。
  related: [adjudication, adjudicator-nominating-body]
- en: adjudicator nominating body
  zh: 提名團體
  abbreviations: [ANB]
  synonyms: [nominating body]
  zhSynonyms: [審裁員提名團體]
  chapter: 652
  definition: A registered organisation that keeps a panel of adjudicators and appoints one when asked.
  definitionZh: 備存審裁員名單並應要求委任審裁員的註冊機構。
  related: [adjudicator, notice-of-adjudication]
- en: notice of adjudication
  zh: 審裁通知
  synonyms: [adjudication notice]
  chapter: 652
  definition: The notice by which a claimant starts adjudication, identifying the dispute and the remedy sought.
  definitionZh: 申索人藉以展開審裁的通知，列明有關爭議及所尋求的補救。
  related: [adjudication, adjudication-submission]
- en: adjudication submission
  zh: 審裁陳詞
  chapter: 652
  definition: The claimant's written case and evidence, served once the adjudicator is appointed.
  definitionZh: 申索人在審裁員獲委任後送達的書面理據及證據。
  related: [adjudication-response, notice-of-adjudication]
- en: adjudication response
  zh: 審裁回應
  chapter: 652
  definition: The respondent's written answer to the adjudication submission.
  definitionZh: 答辯人對審裁陳詞的書面答覆。
  related: [adjudication-submission, respondent]
- en: adjudicated amount
  zh: 經審裁款額
  chapter: 652
  definition: The sum that an adjudicator decides must be paid.
  definitionZh: 審裁員裁定須支付的款額。
  related: [determination, right-to-suspend]
- en: determination
  zh: 裁定
  synonyms: [adjudicator's decision, adjudication determination]
  chapter: 652
  definition: The adjudicator's reasoned written decision on a payment dispute, enforceable with the court's leave.
  definitionZh: 審裁員就付款爭議作出並附理由的書面決定，經法院許可即可強制執行。
  related: [adjudicated-amount, adjudicator]
- en: claimant
  zh: 申索人
  zhSynonyms: [索償人]
  mainland: [申请人]
  chapter: 652
  definition: The party that starts an adjudication, arbitration or other claim.
  definitionZh: 提起審裁、仲裁或其他申索的一方。
  related: [respondent, statement-of-claim]
- en: respondent
  zh: 答辯人
  zhSynonyms: [被申請人]
  mainland: [被申请人]
  chapter: 652
  definition: The party against whom an adjudication or arbitration is brought.
  definitionZh: 在審裁或仲裁中被申索的一方。
  related: [claimant, counterclaim]
- en: right to suspend
  zh: 暫停工作的權利
  synonyms: [right to suspend or slow down work]
  zhSynonyms: [停工權]
  definition: An unpaid party's right, after giving notice, to stop or slow work when an admitted or adjudicated amount is overdue.
  definitionZh: 認付款額或經審裁款額逾期未付時，未獲付款一方在發出通知後暫停或減慢工作的權利。
  related: [adjudicated-amount, suspension-of-works]
- en: time-related dispute
  zh: 與時間相關的爭議
  definition: A dispute over entitlement to an extension of time, on which a claim such as prolongation cost depends.
  definitionZh: 有關是否有權延長工期的爭議，工期延長費用等申索均取決於此。
  related: [extension-of-time, adjudication]
- en: public contract
  zh: 公共合約
  chapter: 652
  definition: Under the security of payment law, a construction contract made by the Government or a specified public body.
  definitionZh: 在付款保障法例下，由政府或指明實體訂立的建造合約。
  related: [private-contract, public-works]
- en: private contract
  zh: 私人合約
  synonyms: [private sector contract]
  zhSynonyms: [私人工程合約]
  definition: A construction contract with a private employer. The security of payment law covers only certain ones, by value and type of work.
  definitionZh: 與私人僱主訂立的建造合約；付款保障法例只涵蓋價值及工程類別符合規定者。
  related: [public-contract, standard-form-of-building-contract]
- en: construction industry levy
  zh: 建造業徵款
  synonyms: [CIC levy]
  definition: A statutory charge on the value of larger construction operations, paid by contractors to the Construction Industry Council.
  definitionZh: 按較大型建造工程的價值徵收，由承建商向建造業議會繳付的法定款項。
  related: [construction-industry-council, preliminaries]
- en: dispute
  zh: 爭議
  zhSynonyms: [糾紛, 爭端]
  site: [拗數]
  definition: A disagreement that exists once one party's claim is rejected or left unanswered by the other.
  definitionZh: 一方的申索遭另一方拒絕或不獲回應而產生的分歧。
  related: [notice-of-dispute, mediation, arbitration]
- en: notice of dispute
  zh: 爭議通知
  zhSynonyms: [爭議通知書]
  definition: The written notice that starts a contract's dispute resolution procedure.
  definitionZh: 啟動合約解決爭議程序的書面通知。
  related: [dispute, arbitration-agreement]
- en: alternative dispute resolution
  zh: 另類爭議解決方式
  abbreviations: [ADR]
  zhSynonyms: [另類排解程序, 訴訟以外的爭議解決方式]
  mainland: [替代性纠纷解决]
  definition: Ways of resolving disputes outside the courts, such as mediation and adjudication.
  definitionZh: 在法院以外解決爭議的方法，例如調解及審裁。
  related: [mediation, adjudication, expert-determination]
- en: dispute resolution adviser
  zh: 爭議解決顧問
  abbreviations: [DRA, DRAd]
  synonyms: [dispute resolution advisor]
  zhSynonyms: [解決爭議顧問]
  definition: A neutral person jointly appointed for the life of a contract to help settle disagreements before they become formal disputes.
  definitionZh: 由雙方共同委任的中立人士，在合約期內協助化解分歧，以免演變成正式爭議。
  related: [dispute-board, partnering]
- en: dispute board
  zh: 爭議委員會
  abbreviations: [DAB, DRB, DAAB]
  synonyms: [dispute adjudication board, dispute review board]
  mainland: [争议评审小组]
  definition: A standing panel that follows a project and gives recommendations or decisions on its disputes.
  definitionZh: 持續跟進項目，並就爭議作出建議或決定的常設小組。
  related: [dispute-resolution-adviser, fidic]
- en: arbitration
  zh: 仲裁
  definition: A private process in which a tribunal chosen under the parties' agreement gives a final and binding decision.
  definitionZh: 由按雙方協議組成的仲裁庭以不公開方式作出最終及具約束力裁決的程序。
  related: [arbitrator, arbitral-award, arbitration-agreement]
- en: arbitrator
  zh: 仲裁員
  zhSynonyms: [仲裁人]
  definition: The impartial person appointed to hear and decide an arbitration.
  definitionZh: 獲委任聆訊及裁決仲裁案件的公正人士。
  related: [arbitration, arbitral-award, arbitral-tribunal]
- en: arbitration agreement
  zh: 仲裁協議
  synonyms: [arbitration clause]
  zhSynonyms: [仲裁條款]
  definition: The parties' written agreement to refer disputes to arbitration in place of the courts.
  definitionZh: 雙方同意把爭議提交仲裁而非法院的書面協議。
  related: [arbitration, litigation]
- en: arbitral award
  zh: 仲裁裁決
  synonyms: [arbitration award]
  definition: An arbitral tribunal's decision, which can be enforced like a judgment with the court's leave.
  definitionZh: 仲裁庭的決定，經法院許可後可如判決般強制執行。
  related: [arbitration, legal-costs]
- en: Hong Kong International Arbitration Centre
  zh: 香港國際仲裁中心
  abbreviations: [HKIAC]
  definition: The independent body that administers arbitrations and appoints arbitrators when parties cannot agree.
  definitionZh: 管理仲裁案件，並在雙方未能達成協議時委任仲裁員的獨立機構。
  related: [arbitration, arbitrator]
- en: mediation
  zh: 調解
  definition: A confidential process in which a neutral person helps the parties to negotiate their own settlement.
  definitionZh: 由中立人士協助雙方自行商議和解的保密程序。
  related: [mediator, settlement-agreement]
- en: mediator
  zh: 調解員
  definition: The neutral person who conducts a mediation and has no power to impose a result.
  definitionZh: 主持調解的中立人士，無權把結果強加於雙方。
  related: [mediation, without-prejudice]
- en: settlement agreement
  zh: 和解協議
  synonyms: [full and final settlement, commercial settlement]
  definition: A binding agreement that ends claims or disputes on stated terms.
  definitionZh: 按訂明條款了結申索或爭議並具約束力的協議。
  related: [mediation, final-account]
- en: expert witness
  zh: 專家證人
  synonyms: [quantum expert, delay expert]
  definition: A specialist who gives independent opinion evidence and whose first duty is to the court or tribunal.
  definitionZh: 提供獨立意見證據的專家，其首要責任是協助法院或仲裁庭。
  related: [arbitration, delay-analysis]
- en: expert determination
  zh: 專家裁斷
  zhSynonyms: [專家裁定]
  definition: A procedure in which the parties agree to be bound by a specialist's decision on a technical or valuation question.
  definitionZh: 雙方同意就技術或估值問題接受專家決定約束的程序。
  related: [alternative-dispute-resolution, expert-witness]
- en: litigation
  zh: 訴訟
  synonyms: [court proceedings, lawsuit]
  site: [打官司]
  definition: Resolving a dispute through the courts.
  definitionZh: 透過法院解決爭議。
  related: [arbitration, legal-costs]
- en: statement of claim
  zh: 申索陳述書
  synonyms: [points of claim]
  zhSynonyms: [申索書]
  definition: The pleading in which a claimant sets out its facts, grounds and the relief sought.
  definitionZh: 申索人列出事實、理據及所尋求濟助的狀書。
  related: [counterclaim, claimant]
- en: counterclaim
  zh: 反申索
  zhSynonyms: [反索償]
  mainland: [反索赔, 反请求]
  definition: A claim that the defending party brings against the claimant in the same proceedings.
  definitionZh: 答辯一方在同一程序中向申索人提出的申索。
  related: [set-off, respondent]
- en: discovery
  zh: 文件透露
  synonyms: [disclosure, document production]
  zhSynonyms: [文件披露]
  definition: The stage of proceedings at which the parties reveal relevant documents to each other.
  definitionZh: 法律程序中雙方互相披露相關文件的階段。
  related: [litigation, contemporary-records]
- en: legal costs
  zh: 訟費
  zhSynonyms: [法律費用]
  definition: The expense of lawyers and experts in proceedings, which the loser is usually ordered to pay in part.
  definitionZh: 法律程序中聘用律師及專家的開支，敗訴一方通常被判支付其中一部分。
  related: [litigation, arbitral-award]
- en: architect's instruction
  zh: 建築師指示
  abbreviations: [AI]
  zhSynonyms: [則師指示, 建築師指令]
  definition: A formal written instruction from the architect under a building contract, which may or may not be a variation.
  definitionZh: 建築師根據建築合約發出的正式書面指示，不一定構成工程變更。
  related: [variation-order, site-instruction]
- en: site instruction
  zh: 工地指示
  abbreviations: [SI]
  zhSynonyms: [地盤指示]
  mainland: [现场指令]
  definition: A written direction given to the contractor by supervising staff on site.
  definitionZh: 工地監督人員向承建商發出的書面指示。
  related: [architects-instruction, confirmation-of-verbal-instruction, engineers-instruction]
- en: confirmation of verbal instruction
  zh: 口頭指示確認書
  abbreviations: [CVI]
  synonyms: [confirmation of oral instruction]
  definition: The contractor's written record of a spoken instruction, sent so that it takes effect under the contract.
  definitionZh: 承建商把口頭指示記錄並發出的文件，使該指示在合約下生效。
  related: [site-instruction, variation]
- en: request for information
  zh: 資料查詢
  abbreviations: [RFI]
  zhSynonyms: [索取資料要求]
  mainland: [技术询问单]
  definition: A numbered written question asking the designer to supply or clarify information.
  definitionZh: 要求設計人員提供或澄清資料並附編號的書面查詢。
  related: [discrepancy, transmittal]
- en: contractor's submission
  zh: 承建商呈交文件
  abbreviations: [CSF]
  synonyms: [submittal, contractor's submission form]
  mainland: [报审资料]
  definition: A drawing, calculation, sample or proposal that the contractor puts forward for review or approval.
  definitionZh: 承建商提交以供審閱或批核的圖則、計算書、樣本或建議。
  related: [material-submission, method-statement]
- en: material submission
  zh: 物料報批
  synonyms: [material approval, material submittal]
  zhSynonyms: [物料呈批]
  mainland: [材料报审]
  definition: Product data, certificates and samples submitted for approval before a material is ordered.
  definitionZh: 訂購物料前提交批核的產品資料、證書及樣本。
  related: [contractors-submission, specification]
- en: method statement
  zh: 施工方法說明書
  abbreviations: [MS]
  zhSynonyms: [施工方案, 施工方法, 施工方法陳述書, 施工說明書]
  mainland: [专项施工方案]
  definition: A document describing how an operation will be done, with its sequence, plant, checks and safety measures.
  definitionZh: 說明某工序如何進行的文件，包括次序、機械、檢查及安全措施。
  related: [contractors-submission, risk-assessment]
- en: progress report
  zh: 進度報告
  synonyms: [monthly report]
  zhSynonyms: [每月進度報告]
  mainland: [施工月报]
  definition: A periodic account of work achieved, resources, delays and information needed.
  definitionZh: 定期匯報已完成工作、資源、延誤及所需資料的文件。
  related: [progress, site-meeting]
- en: minutes of meeting
  zh: 會議記錄
  abbreviations: [MOM]
  synonyms: [meeting minutes]
  zhSynonyms: [會議紀錄]
  mainland: [会议纪要]
  definition: The written record of a meeting's decisions and of who must act on them.
  definitionZh: 記載會議決定及跟進負責人的書面記錄。
  related: [site-meeting, contemporary-records]
- en: site memo
  zh: 工地便箋
  synonyms: [site memorandum]
  zhSynonyms: [地盤備忘錄]
  mainland: [工作联系单]
  definition: A short written message between site teams that records a request or an event.
  definitionZh: 工地各方之間記錄要求或事件的簡短書面通訊。
  related: [site-instruction, transmittal]
- en: transmittal
  zh: 文件傳送單
  synonyms: [transmittal form, document transmittal]
  definition: A cover sheet recording which documents were sent, to whom, when and why.
  definitionZh: 記錄所送文件、收件人、日期及目的的封面表格。
  related: [contractors-submission, site-memo]
- en: works order
  zh: 施工通知
  abbreviations: [WO]
  synonyms: [work order, task order]
  zhSynonyms: [施工令, 工程訂單, 工作指令]
  site: [工程單]
  chapter: 587
  definition: An order under a term contract that defines one job and its dates.
  definitionZh: 根據定期合約發出，訂明某項工作及其日期的指令。
  related: [term-contract, schedule-of-rates]
- en: warning letter
  zh: 警告信
  zhSynonyms: [書面警告]
  definition: A formal letter that records poor performance and warns of action if it continues.
  definitionZh: 記錄表現欠佳，並警告如不改善便會採取行動的正式函件。
  related: [adverse-report, termination]
- en: adverse report
  zh: 負面表現報告
  synonyms: [adverse performance report]
  zhSynonyms: [表現欠佳報告]
  definition: An unsatisfactory performance report on a public works contractor or consultant, which can lead to suspension from tendering.
  definitionZh: 評定工務工程承建商或顧問表現不滿意的報告，可導致暫停投標資格。
  related: [suspension-from-tendering, contractors-performance-rating]
- en: non-conformance report
  zh: 不符合項報告
  abbreviations: [NCR, NC]
  synonyms: [non-conformity report, non-compliance report]
  zhSynonyms: [不合格報告]
  definition: A record of work that fails a requirement, kept open until the correction is verified.
  definitionZh: 記錄工程不符合要求的報告，須待糾正措施獲核實後才結案。
  related: [defect, rectification]
- en: organisation chart
  zh: 組織架構圖
  synonyms: [org chart]
  zhSynonyms: [組織圖]
  definition: A diagram of a project team's posts and reporting lines.
  definitionZh: 顯示項目團隊職位及從屬關係的圖表。
  related: [contractors-submission, site-agent]
- en: subcontractor management plan
  zh: 分包商管理計劃
  abbreviations: [SMP]
  zhSynonyms: [分判商管理計劃]
  definition: A public works contractor's plan showing what it sublets, to whom, and how it supervises and pays them.
  definitionZh: 工務工程承建商的計劃書，說明分判的範圍及對象，以及如何監督和付款。
  related: [multi-layer-subcontracting, subcontractor]
- en: kick-off meeting
  zh: 啟動會議
  synonyms: [pre-start meeting, pre-commencement meeting]
  zhSynonyms: [開工會議]
  mainland: [第一次工地会议]
  definition: The first meeting after award, at which roles, procedures and early submissions are agreed.
  definitionZh: 批出合約後的首次會議，議定各方角色、程序及初期須提交的文件。
  related: [commencement-date, site-meeting]
- en: risk register
  zh: 風險登記冊
  synonyms: [risk log]
  mainland: [风险清单]
  definition: A list of project risks with their likelihood, effect, owner and planned response.
  definitionZh: 列出項目風險及其可能性、影響、負責人和應對措施的清單。
  related: [early-warning-register, contingency]
- en: paying party
  zh: 付款方
  chapter: 652
  definition: The party to a construction contract that is liable to make a progress payment.
  definitionZh: 建造合約中有責任支付進度款的一方。
  related: [payment-response, payment-deadline]
- en: payment deadline
  zh: 付款期限
  synonyms: [payment due date]
  chapter: 652
  definition: The last day on which a progress payment may be made without being overdue.
  definitionZh: 支付進度款而不屬逾期的最後一日。
  related: [progress-payment, payment-dispute]
- en: set aside application
  zh: 撤銷申請
  synonyms: [setting aside]
  chapter: 652
  definition: An application asking the court to cancel an adjudicator's determination on limited grounds, such as fraud or lack of jurisdiction.
  definitionZh: 以欺詐或超越管轄權等有限理由，要求法院撤銷審裁員裁定的申請。
  related: [determination, adjudication]
- en: related goods and services
  zh: 相關貨品及服務
  chapter: 652
  definition: Materials, plant, labour and consultancy services supplied for construction work, to which security of payment rights extend.
  definitionZh: 為建造工作供應的物料、機械、勞務及顧問服務，同受付款保障。
  related: [construction-contract, progress-payment]
- en: offer and acceptance
  zh: 要約及承約
  mainland: [要约与承诺]
  definition: The two steps by which agreement is reached, such as a tender and its unqualified acceptance.
  definitionZh: 達成協議的兩個步驟，例如提交標書及無條件接納該標書。
  related: [contract, letter-of-acceptance]
- en: consideration
  zh: 代價
  mainland: [对价]
  definition: Something of value given in return for a promise, needed to make a simple contract binding.
  definitionZh: 為換取承諾而付出的有價值事物，是簡單合約具約束力的要件。
  related: [contract, deed]
- en: misrepresentation
  zh: 失實陳述
  mainland: [虚假陈述]
  definition: A false statement of fact that induces a party to enter into a contract.
  definitionZh: 誘使一方訂立合約的不真實事實陳述。
  related: [damages, site-information]
- en: estoppel
  zh: 不容反悔
  mainland: [禁止反言]
  definition: The rule that stops a party going back on a position on which the other has relied.
  definitionZh: 阻止一方推翻對方已倚賴的立場的法律原則。
  related: [waiver, time-bar]
- en: contra proferentem
  zh: 不利於擬約方的解釋原則
  definition: The rule that truly ambiguous wording is read against the party that put it forward.
  definitionZh: 條文確有歧義時，採用對提出該條文一方不利的解釋的原則。
  related: [discrepancy, contract-documents]
- en: consequential loss
  zh: 相應損失
  synonyms: [indirect loss]
  zhSynonyms: [間接損失, 後果性損失]
  definition: Loss that follows from special circumstances and not in the ordinary course from a breach, often excluded by contract.
  definitionZh: 因特殊情況而非違約的自然結果所引致的損失，合約往往訂明不予賠償。
  related: [damages, limitation-of-liability]
- en: penalty clause
  zh: 懲罰性條款
  zhSynonyms: [罰款條款]
  definition: A clause imposing a sum for breach that is out of all proportion to the innocent party's interest, and so is unenforceable.
  definitionZh: 就違約訂定與守約方權益完全不相稱的款額，因而不能強制執行的條文。
  related: [liquidated-damages, damages]
- en: joint and several liability
  zh: 共同及各別法律責任
  mainland: [连带责任]
  definition: Liability under which each of several parties can be pursued for the whole amount.
  definitionZh: 多方之中任何一方均可被追討全數的法律責任。
  related: [joint-venture, surety]
- en: governing law
  zh: 管限法律
  synonyms: [applicable law]
  zhSynonyms: [適用法律]
  mainland: [准据法]
  definition: The system of law under which a contract is interpreted and enforced.
  definitionZh: 據以詮釋及執行合約的法律制度。
  related: [contract, arbitration-agreement]
- en: retention of title
  zh: 保留所有權
  synonyms: [Romalpa clause]
  mainland: [所有权保留]
  definition: A supplier's term that goods remain its property until they are paid for.
  definitionZh: 供應商訂明貨品在付清貨款前仍屬其所有的條款。
  related: [materials-on-site, off-site-materials]
- en: notice of delay
  zh: 延誤通知
  synonyms: [delay notice, EOT notice]
  definition: The contractor's written notice that an event is delaying, or is likely to delay, the works.
  definitionZh: 承建商就某事件正在或相當可能延誤工程而發出的書面通知。
  related: [extension-of-time, time-bar]
- en: delay recovery measures
  zh: 追回進度措施
  abbreviations: [DRM]
  synonyms: [recovery programme]
  mainland: [赶工措施]
  definition: Extra resources or changed methods adopted to win back lost time.
  definitionZh: 為追回已延誤的時間而增加資源或更改施工方法。
  related: [acceleration, mitigation]
- en: calendar day
  zh: 曆日
  mainland: [日历天]
  definition: Any day, including Sundays and public holidays, when counting a contractual period.
  definitionZh: 計算合約期間時的任何一日，包括星期日及公眾假期。
  related: [working-day, contract-period]
- en: working day
  zh: 工作日
  zhSynonyms: [工作天]
  chapter: 652
  definition: A day that counts towards a time limit once holidays and other excluded days are left out, as the contract or Ordinance defines.
  definitionZh: 按合約或條例的定義，撇除假日及其他不計算的日子後計入時限的日子。
  related: [calendar-day, period-for-reply]
- en: engineer's decision
  zh: 工程師的決定
  synonyms: [decision of the Engineer]
  definition: The Engineer's formal ruling on a dispute, the step before mediation or arbitration under traditional government forms.
  definitionZh: 工程師就爭議作出的正式決定；在傳統政府合約下是調解或仲裁之前的步驟。
  related: [notice-of-dispute, general-conditions-of-contract]
- en: non-disclosure agreement
  zh: 保密協議
  abbreviations: [NDA]
  synonyms: [confidentiality agreement]
  definition: An agreement to keep stated information confidential and use it only for a given purpose.
  definitionZh: 承諾把指明資料保密並只作特定用途的協議。
  related: [tender-documents, consultancy-agreement]
- en: conflict of interest
  zh: 利益衝突
  definition: A situation in which a private interest could influence a person's professional duty, and which must be declared.
  definitionZh: 私人利益可能影響某人履行職責的情況，須予申報。
  related: [probity-clause, tender-assessment, declaration-of-interest]
- en: probity clause
  zh: 誠信條款
  synonyms: [ethical commitment clause]
  definition: A term that forbids offering or accepting advantages and requires conflicts of interest to be declared.
  definitionZh: 禁止提供或收受利益，並規定須申報利益衝突的條文。
  related: [conflict-of-interest, non-collusive-tendering-certificate]
- en: notice of arbitration
  zh: 仲裁通知
  zhSynonyms: [仲裁通知書]
  definition: The notice by which a party refers a dispute to arbitration and starts the proceedings.
  definitionZh: 一方把爭議提交仲裁並展開程序的通知。
  related: [arbitration, limitation-period]
- en: sealed offer
  zh: 密封和解建議
  synonyms: [Calderbank offer]
  definition: A settlement offer kept from the tribunal until it decides who pays the costs.
  definitionZh: 在仲裁庭決定訟費誰屬之前不向其披露的和解建議。
  related: [without-prejudice, legal-costs]
- en: witness statement
  zh: 證人陳述書
  zhSynonyms: [證人供詞]
  definition: A person's signed account of the facts, used as evidence in proceedings.
  definitionZh: 證人簽署的事實陳述，在法律程序中用作證據。
  related: [expert-witness, arbitration]
- en: burden of proof
  zh: 舉證責任
  synonyms: [onus of proof]
  definition: The duty of the party asserting a fact to prove it, in civil cases on the balance of probabilities.
  definitionZh: 提出某事實的一方須加以證明的責任；民事案件以相對可能性的衡量為準。
  related: [substantiation, claim]
- en: injunction
  zh: 禁制令
  zhSynonyms: [強制令]
  mainland: [禁令]
  definition: A court order requiring a person to do, or not to do, something, such as an order not to call a bond.
  definitionZh: 法院命令某人作出或不得作出某行為，例如禁止要求兌付保證書。
  related: [litigation, on-demand-bond]
- en: certificate of insurance
  zh: 保險證明書
  synonyms: [insurance certificate]
  mainland: [保险凭证]
  definition: An insurer's document confirming that stated cover is in force.
  definitionZh: 保險人發出以確認指明保障有效的文件。
  related: [insurance-policy, contractors-all-risks-insurance]
- en: contract administration
  zh: 合約管理
  synonyms: [contract management]
  mainland: [合同管理]
  definition: The daily handling of notices, instructions, payments, claims and records under a contract.
  definitionZh: 日常處理合約下的通知、指示、付款、申索及記錄的工作。
  related: [contract-administrator, contemporary-records]
- en: named subcontractor
  zh: 列名分包商
  zhSynonyms: [列名分判商]
  definition: A subcontractor chosen from firms that the employer lists, and then treated as the main contractor's own.
  definitionZh: 從僱主所列公司中選出，其後視作總承建商自選的分包商。
  related: [nominated-subcontractor, domestic-subcontractor]
- en: liquidation
  zh: 清盤
  synonyms: [winding up]
  site: [執笠]
  mainland: [清算]
  definition: The process of closing a company, selling its assets and sharing the proceeds among its creditors.
  definitionZh: 結束公司、變賣其資產並把所得分發予債權人的程序。
  related: [insolvency, termination]
- en: arbitral tribunal
  zh: 仲裁庭
  definition: The sole arbitrator or panel of arbitrators that hears and decides an arbitration.
  definitionZh: 聆訊及裁決仲裁案件的獨任仲裁員或仲裁員小組。
  related: [arbitrator, arbitral-award]
- en: declaration of interest
  zh: 利益申報
  zhSynonyms: [申報利益]
  definition: A written disclosure of a private interest that could conflict with a person's duties.
  definitionZh: 以書面披露可能與職責有衝突的私人利益。
  related: [conflict-of-interest, probity-clause]
- en: engineer's instruction
  zh: 工程師指示
  abbreviations: [EI]
  zhSynonyms: [工程師指令]
  definition: A formal written instruction from the Engineer under an engineering contract, which may or may not be a variation.
  definitionZh: 工程師根據工程合約發出的正式書面指示，不一定構成工程變更。
  related: [architects-instruction, variation-order]
- en: notification of compensation event
  zh: 補償事件通知
  abbreviations: [NCE]
  synonyms: [compensation event notification]
  definition: The NEC notice that starts the assessment of a compensation event. A contractor that notifies late may lose its entitlement.
  definitionZh: 新工程合約下啟動補償事件評估的通知；承建商如逾期通知，可能喪失獲補償的權利。
  related: [compensation-event, time-bar]
- en: notice to commence
  zh: 開工通知
  abbreviations: [NTP]
  synonyms: [notice to proceed]
  zhSynonyms: [開工通知書]
  mainland: [开工令]
  definition: The written notice that tells the contractor the date on which to start the works.
  definitionZh: 通知承建商何日展開工程的書面通知。
  related: [commencement-date, possession-of-site]
- en: clause
  zh: 條款
  synonyms: [contract clause, provision]
  zhSynonyms: [條文]
  definition: A numbered part of a contract that states a right, duty or procedure.
  definitionZh: 合約內訂明某項權利、責任或程序並有編號的部分。
  related: [general-conditions-of-contract, implied-term]
- en: claiming party
  zh: 申索方
  chapter: 652
  definition: The party to a construction contract that is entitled, or claims to be entitled, to a progress payment.
  definitionZh: 建造合約中有權或聲稱有權獲得進度款的一方。
  related: [paying-party, payment-claim]
- en: payment response deadline
  zh: 付款回應期限
  chapter: 652
  definition: The last day on which the paying party may serve its payment response.
  definitionZh: 付款方可送達付款回應的最後一日。
  related: [payment-response, payment-deadline]
- en: contractor's design
  zh: 承建商設計
  synonyms: [contractor-designed works]
  definition: The part of the works that the contract requires the contractor to design as well as build.
  definitionZh: 合約規定由承建商負責設計並建造的工程部分。
  related: [design-and-build, fitness-for-purpose]
- en: loss of profit
  zh: 利潤損失
  synonyms: [lost profit]
  zhSynonyms: [盈利損失]
  definition: Profit that a party would have earned but for a breach, delay or termination.
  definitionZh: 如非因違約、延誤或終止合約，一方本可賺取的利潤。
  related: [damages, hudson-formula]
- en: late payment
  zh: 逾期付款
  synonyms: [overdue payment, payment arrears]
  zhSynonyms: [拖欠工程款]
  site: [拖數, 拖糧]
  definition: Failure to pay a sum by its due date, which may give a right to interest or to suspend work.
  definitionZh: 未有在到期日或之前付款；對方可能因而有權收取利息或暫停工作。
  related: [payment-deadline, right-to-suspend]
- en: bank guarantee
  zh: 銀行擔保
  abbreviations: [BG]
  zhSynonyms: [銀行保證書, 銀行擔保書]
  mainland: [银行保函]
  definition: A bank's written promise to pay up to a stated sum on behalf of its customer.
  definitionZh: 銀行承諾代其客戶支付不超過指定款額的書面保證。
  related: [performance-bond, on-demand-bond]
- en: letter of undertaking
  zh: 承諾書
  synonyms: [undertaking]
  mainland: [承诺函]
  definition: A signed promise to do something, such as finishing outstanding works after completion.
  definitionZh: 承諾作出某事的簽署文件，例如承諾在完工後完成餘下工程。
  related: [outstanding-works, warranty]
- en: power of attorney
  zh: 授權書
  abbreviations: [POA]
  mainland: [授权委托书]
  definition: A formal document that authorises one person to act and sign for another.
  definitionZh: 授權某人代表另一人行事及簽署的正式文件。
  related: [deed, form-of-tender]
- en: company chop
  zh: 公司印章
  synonyms: [company stamp]
  zhSynonyms: [公司印, 公司蓋章]
  mainland: [公章]
  definition: An ink stamp bearing a company's name, usually applied beside an authorised signature.
  definitionZh: 刻有公司名稱的印章，通常蓋於獲授權人的簽署旁。
  related: [form-of-tender, articles-of-agreement]
- en: Independent Commission Against Corruption
  zh: 廉政公署
  abbreviations: [ICAC]
  zhSynonyms: [廉署]
  definition: The body that investigates and prevents corruption, including bribery in tendering and site supervision.
  definitionZh: 調查及預防貪污的機構，工作範圍包括招標及工地監督中的賄賂。
  related: [probity-clause, conflict-of-interest]
- en: payment
  zh: 付款
  zhSynonyms: [支付, 款項]
  definition: Money that one party hands over to another for work, goods or services under a contract.
  definitionZh: 合約一方就工程、貨品或服務向另一方支付的款項。
  related: [interim-payment, payment-certificate]
- en: notice
  zh: 通知
  zhSynonyms: [通知書]
  definition: A formal written communication that a contract or an ordinance requires, often within a time limit.
  definitionZh: 合約或法例規定須以書面發出的正式通訊，通常設有時限。
  related: [suspension-notice, fire-hazard-abatement-notice, reinstatement-notice]
- en: certificate
  zh: 證明書
  zhSynonyms: [證書]
  definition: A signed document in which someone with the authority to do so confirms a fact or that a stage of work has been reached.
  definitionZh: 由有權簽發的人簽署，證明某項事實或工程已達某階段的文件。
  related: [certificate-of-compliance, work-completion-certificate, mill-certificate]
- en: project
  zh: 工程項目
  zhSynonyms: [項目]
  definition: A set of works with its own client, scope, budget and programme.
  definitionZh: 有特定委託人、範圍、預算及時間表的一組工程。
  related: [project-manager, designated-project, project-information-model]
- en: completion
  zh: 完工
  zhSynonyms: [竣工, 落成]
  definition: The stage at which the works, or a section of them, are finished as the contract requires.
  definitionZh: 工程或其中一部分已按合約要求完成的階段。
  related: [work-completion-certificate, practical-completion, sectional-completion]
- en: compensation
  zh: 補償
  zhSynonyms: [賠償]
  definition: Money paid to make up for an injury, a loss, or land or rights that were taken.
  definitionZh: 就受傷、損失或被收回的土地及權益而支付的款項。
  related: [compensation-event, statutory-compensation, employees-compensation]
- en: liability
  zh: 法律責任
  zhSynonyms: [責任]
  definition: A legal duty to pay for, or to put right, a loss caused to another.
  definitionZh: 就他人所受損失作出賠償或補救的法律義務。
  related: [defects-liability-period, limitation-of-liability, third-party-liability-insurance]
- en: risk
  zh: 風險
  definition: The chance that an event harms people, cost or time, combined with how serious the harm would be.
  definitionZh: 某事件對人身、成本或工期造成損害的可能性及其嚴重程度。
  related: [risk-assessment, tree-risk-assessment, time-risk-allowance]
- en: instruction
  zh: 指示
  zhSynonyms: [指令]
  definition: A direction that the contract administrator gives and the contractor must follow.
  definitionZh: 合約管理人發出而承建商必須遵從的指令。
  related: [architects-instruction, site-instruction, confirmation-of-verbal-instruction]
- en: approval
  zh: 批准
  zhSynonyms: [審批, 核准]
  definition: Formal acceptance of a plan, material or method by an authority or the contract administrator.
  definitionZh: 主管當局或合約管理人對圖則、物料或施工方法的正式認可。
  related: [approval-of-plans, funding-approval, approval-condition]
- en: submission
  zh: 呈交文件
  synonyms: [submittal]
  zhSynonyms: [呈交, 提交文件]
  mainland: [报审]
  definition: Drawings, samples or calculations sent for review before the work that they describe starts.
  definitionZh: 有關工程展開前送交審閱的圖則、樣本或計算書。
  related: [plan-submission, contractors-submission, adjudication-submission]
- en: inspection
  zh: 檢查
  zhSynonyms: [巡查, 視察, 檢驗]
  definition: A careful look at work, plant or a place to see whether it is safe and as specified.
  definitionZh: 仔細查看工程、機械或場地，以確定其安全及符合規格。
  related: [mandatory-building-inspection-scheme, prescribed-inspection, fire-services-inspection]
- en: supervision
  zh: 監督
  zhSynonyms: [監管]
  mainland: [监理]
  definition: Watching over work on site to see that it follows the approved plans and is done safely.
  definitionZh: 在地盤監察施工，確保工程依照批准圖則安全進行。
  related: [supervision-plan, qualified-supervision, digital-works-supervision-system]
- en: maintenance
  zh: 保養
  zhSynonyms: [維修保養, 維修]
  mainland: [维护]
  definition: Routine servicing and small repairs that keep a building or an installation in working order.
  definitionZh: 使建築物或裝置保持良好運作的例行檢修及小型修理。
  related: [slope-maintenance, operation-and-maintenance-manual, preventive-maintenance]
- en: repair
  zh: 修葺
  zhSynonyms: [修理, 維修]
  definition: Work that restores a damaged or worn part to a sound condition.
  definitionZh: 使損壞或耗損部分回復良好狀況的工程。
  related: [repair-order, concrete-repair, repair-mortar]
- en: third party
  zh: 第三者
  zhSynonyms: [第三方]
  definition: Someone who is not a party to the contract, such as a neighbour or a passer-by.
  definitionZh: 並非合約一方的人，例如鄰近業主或途人。
  related: [insurance-policy, liability]
- en: dispute resolution
  zh: 爭議解決
  zhSynonyms: [解決爭議, 排解糾紛]
  definition: The ways of settling a disagreement, from negotiation and mediation to adjudication, arbitration and litigation.
  definitionZh: 處理分歧的各種途徑，包括談判、調解、審裁、仲裁及訴訟。
  related: [arbitration, mediation, adjudication]
- en: appeal
  zh: 上訴
  definition: A request that a higher tribunal or a court reconsider a decision.
  definitionZh: 要求上級審裁機構或法院重新考慮某項決定。
  related: [appeal-tribunal, town-planning-appeal-board]
- en: acceptance
  zh: 驗收
  zhSynonyms: [接納, 接受]
  site: [收貨]
  definition: Agreement that work or goods meet the contract; in tendering, the act that turns an offer into a contract.
  definitionZh: 確認工程或貨品符合合約；在招標中則指接納標書而訂立合約。
  related: [letter-of-acceptance, acceptance-criteria, site-acceptance-test]
- en: deadline
  zh: 限期
  zhSynonyms: [截止日期, 期限]
  site: [死線]
  definition: The last date on which something may be done or delivered.
  definitionZh: 完成或提交某事項的最後日期。
  related: [time-bar, key-date, programme]
- en: insurance
  zh: 保險
  site: [燕梳]
  definition: Cover bought from an insurer against loss, damage or liability, such as damage to the works or injury to workers.
  definitionZh: 向保險公司購買的保障，以應付工程損毀、工人受傷等損失或法律責任。
  related: [insurance-policy, contractors-all-risks-insurance, employees-compensation-insurance]
