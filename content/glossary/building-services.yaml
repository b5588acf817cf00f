- en: building services
  zh: 屋宇裝備
  abbreviations: [BS, MEP]
  synonyms: [building services installation, mechanical electrical and plumbing]
  zhSynonyms: [屋宇設備, 屋宇裝備裝置]
  mainland: [建筑设备]
  definition: The electrical, air-conditioning, water, fire, lift and communication systems that make a building usable.
  definitionZh: 使建築物可供使用的電力、空調、供水、消防、升降機及通訊等系統。
  related: [electrical-and-mechanical-works, mvac, testing-and-commissioning]
- en: electrical and mechanical works
  zh: 機電工程
  abbreviations: [E&M, M&E]
  synonyms: [E&M works]
  site: [機電, 風火水電]
  mainland: [机电安装工程]
  definition: The supply, installation and commissioning of electrical and mechanical systems, often let as specialist subcontracts.
  definitionZh: 電力及機械系統的供應、安裝及調試工程，通常由專門分判商承辦。
  related: [building-services, builders-work, combined-services-drawing]
- en: Electrical and Mechanical Services Department
  zh: 機電工程署
  abbreviations: [EMSD]
  zhSynonyms: [機電署]
  definition: The department that regulates electrical, gas and lift safety and energy efficiency, and maintains government plant.
  definitionZh: 規管電力、氣體、升降機安全及能源效益，並為政府保養機電設施的部門。
  related: [electricity-ordinance, lifts-and-escalators-ordinance, gas-authority]
- en: combined services drawing
  zh: 綜合屋宇裝備圖
  abbreviations: [CSD]
  synonyms: [coordinated services drawing]
  zhSynonyms: [綜合機電圖]
  mainland: [机电管线综合图]
  definition: A drawing that overlays the ducts, pipes and cable routes of all trades to settle positions and levels before installation.
  definitionZh: 疊合各行業風喉、喉管及電纜路線的圖則，用以在安裝前協調位置及高度。
  related: [combined-builders-work-drawing, building-services]
- en: combined builder's work drawing
  zh: 綜合建築配合工程圖
  abbreviations: [CBWD]
  synonyms: [builder's work drawing]
  mainland: [预留预埋图]
  definition: A drawing of the openings, sleeves and plinths that the main contractor must form for all services.
  definitionZh: 顯示總承建商須為各項屋宇裝備預留的孔洞、套管及機座的圖則。
  related: [combined-services-drawing, builders-work, concrete-plinth]
- en: schematic diagram
  zh: 系統示意圖
  synonyms: [schematic, riser diagram]
  zhSynonyms: [系統圖]
  mainland: [原理图]
  definition: A drawing, not to scale, of how the plant and distribution of a system connect.
  definitionZh: 不按比例繪製，顯示系統內設備及管線如何連接的圖則。
  related: [single-line-diagram, equipment-schedule]
- en: equipment schedule
  zh: 設備表
  synonyms: [plant schedule]
  zhSynonyms: [設備明細表]
  definition: A table giving the reference, location, duty and power supply of each item of plant.
  definitionZh: 列出每項設備的編號、位置、性能及供電要求的表格。
  related: [schematic-diagram, operation-and-maintenance-manual]
- en: concrete plinth
  zh: 混凝土機座
  synonyms: [equipment plinth, housekeeping pad]
  site: [石屎躉, 機躉]
  mainland: [设备基础]
  definition: A raised concrete base that supports plant and keeps it clear of water on the floor.
  definitionZh: 高於地面的混凝土底座，用以承托設備及避免設備浸水。
  related: [inertia-block, builders-work]
- en: pipe hanger
  zh: 喉管吊架
  synonyms: [pipe support]
  site: [吊碼]
  mainland: [管道支吊架]
  definition: A rod and clip or bracket that supports pipework from a slab or wall.
  definitionZh: 把喉管固定於樓板或牆身的吊桿、管夾或托架。
  related: [threaded-rod, strut-channel, pipe-bracket]
- en: strut channel
  zh: 槽形支架
  synonyms: [Unistrut, slotted channel]
  mainland: [C型槽钢]
  definition: A light slotted steel channel bolted into frames to carry trays, pipes and ducts.
  definitionZh: 帶孔的輕型鋼槽，以螺栓組成支架，承托線架、喉管及風喉。
  related: [pipe-hanger, cable-tray]
- en: vibration isolator
  zh: 隔振器
  synonyms: [anti-vibration mount, spring isolator]
  zhSynonyms: [避震器, 隔震器]
  site: [避震彈弓]
  mainland: [减振器]
  definition: A spring or rubber mount that reduces the vibration passed from a machine to the structure.
  definitionZh: 以彈簧或橡膠減少機器振動傳至結構的支承件。
  related: [inertia-block, flexible-connector]
- en: inertia block
  zh: 慣性座
  synonyms: [inertia base]
  mainland: [惰性块, 减振台座]
  definition: A concrete-filled frame on springs whose mass steadies a pump or fan.
  definitionZh: 以彈簧承托並灌滿混凝土的底架，藉其質量穩定水泵或風機。
  related: [vibration-isolator, concrete-plinth]
- en: flexible connector
  zh: 軟接頭
  synonyms: [flexible connection]
  zhSynonyms: [避震接頭]
  site: [避震喉]
  mainland: [柔性接头]
  definition: A rubber, braided steel or fabric link that keeps plant vibration out of pipes and ducts.
  definitionZh: 以橡膠、鋼絲編織物或帆布製成的接頭，防止設備振動傳入喉管及風喉。
  related: [vibration-isolator, chilled-water-pump]
- en: first fix
  zh: 首階段安裝
  synonyms: [1st fix, rough-in]
  mainland: [预埋安装]
  definition: Services work done before finishes, such as conduits, boxes, brackets and concealed pipes.
  definitionZh: 在飾面工程前進行的機電安裝，例如燈喉、底箱、支架及暗喉。
  related: [second-fix, concealed-conduit]
- en: second fix
  zh: 次階段安裝
  synonyms: [2nd fix]
  definition: Services work that follows the first fix, such as drawing in cables and connecting fittings.
  definitionZh: 首階段安裝後的機電工序，例如穿線及接駁配件。
  related: [first-fix, wiring]
- en: Electricity Ordinance
  zh: 電力條例
  synonyms: [Cap. 406]
  definition: The law on registration of electrical workers and contractors and on the safety of supply, wiring and electrical products.
  definitionZh: 規管電業工程人員及承辦商註冊，以及供電、線路和電氣產品安全的法例。
  related: [registered-electrical-worker, fixed-electrical-installation]
- en: Code of Practice for the Electricity (Wiring) Regulations
  zh: 電力（線路）規例工作守則
  synonyms: [wiring code, electricity wiring code]
  zhSynonyms: [電力線路規例工作守則]
  definition: EMSD's technical guidance on designing, installing and testing fixed wiring so that it meets the law.
  definitionZh: 機電工程署就固定線路的設計、安裝及測試如何符合法例而發出的技術指引。
  related: [electricity-ordinance, work-completion-certificate]
- en: registered electrical worker
  zh: 註冊電業工程人員
  abbreviations: [REW]
  zhSynonyms: [註冊電工]
  site: [有牌電工]
  chapter: "406"
  definition: A person registered with EMSD, in Grade A, B, C, H or R, to carry out electrical work.
  definitionZh: 向機電工程署註冊，按A、B、C、H或R級別從事電力工作的人。
  related: [registered-electrical-contractor, work-completion-certificate]
- en: registered electrical contractor
  zh: 註冊電業承辦商
  abbreviations: [REC]
  zhSynonyms: [註冊電業承建商]
  chapter: "406"
  definition: A business registered with EMSD to contract for work on fixed electrical installations.
  definitionZh: 向機電工程署註冊，可承辦固定電力裝置工程的商號。
  related: [registered-electrical-worker, fixed-electrical-installation]
- en: fixed electrical installation
  zh: 固定電力裝置
  synonyms: [electrical installation, fixed wiring]
  zhSynonyms: [電力裝置]
  mainland: [电气装置]
  chapter: "406"
  definition: The wiring, switchgear and accessories permanently fitted to premises, as distinct from plug-in appliances.
  definitionZh: 固定於處所的線路、開關設備及附件，有別於以插頭接電的器具。
  related: [periodic-test-certificate, wiring]
- en: work completion certificate
  zh: 完工證明書
  abbreviations: [WR1]
  synonyms: [Form WR1]
  zhSynonyms: [表格WR1]
  site: [完工紙]
  definition: The form signed by a registered electrical worker and contractor after testing new or altered wiring and before it is energised.
  definitionZh: 新裝或改裝線路經測試後，由註冊電業工程人員及承辦商在通電前簽發的表格。
  related: [periodic-test-certificate, energisation]
- en: periodic test certificate
  zh: 定期測試證明書
  abbreviations: [WR2]
  synonyms: [Form WR2]
  zhSynonyms: [表格WR2]
  site: [五年檢]
  definition: The certificate of a recurring inspection and test of a fixed electrical installation, sent to EMSD for endorsement.
  definitionZh: 固定電力裝置經定期檢查及測試後簽發，並須送交機電工程署加簽的證明書。
  related: [work-completion-certificate, fixed-electrical-installation]
- en: electricity supplier
  zh: 供電商
  synonyms: [power company]
  zhSynonyms: [電力公司]
  mainland: [供电局]
  chapter: "406"
  definition: A company that generates and sells electricity; in Hong Kong, CLP Power or HK Electric.
  definitionZh: 生產及售賣電力的公司，在香港即中華電力或香港電燈。
  related: [supply-rules, transformer-room]
- en: supply rules
  zh: 供電則例
  definition: A power company's published conditions for connecting, metering and using its supply.
  definitionZh: 電力公司就接駁、計量及使用其電力而公布的條款。
  related: [electricity-supplier, electricity-meter]
- en: energisation
  zh: 通電
  synonyms: [energization, power on]
  site: [上電]
  mainland: [送电]
  definition: The first connection of a tested installation to its electricity supply.
  definitionZh: 電力裝置經測試後首次接通電源。
  related: [work-completion-certificate, testing-and-commissioning]
- en: extra low voltage
  zh: 特低壓
  abbreviations: [ELV]
  zhSynonyms: [特低電壓]
  site: [弱電]
  chapter: "406"
  definition: Voltage not above 50 V a.c. or 120 V d.c. In the trade, ELV also names security, data and communication systems.
  definitionZh: 不超過交流50伏特或直流120伏特的電壓。業內亦以此統稱保安、數據及通訊等弱電系統。
  related: [low-voltage, structured-cabling, closed-circuit-television]
- en: low voltage
  zh: 低壓
  abbreviations: [LV]
  zhSynonyms: [低電壓]
  chapter: "406"
  definition: The band between extra low and high voltage, which includes Hong Kong's 220 V and 380 V supplies.
  definitionZh: 介乎特低壓與高壓之間的電壓，包括香港的220伏特及380伏特供電。
  related: [high-voltage, switchboard]
- en: high voltage
  zh: 高壓
  abbreviations: [HV, HT]
  synonyms: [high tension]
  zhSynonyms: [高電壓, 高壓電]
  chapter: "406"
  definition: Voltage above the low voltage band, such as the 11 kV used for distribution and large chillers.
  definitionZh: 高於低壓範圍的電壓，例如配電網及大型冷水機組使用的11千伏。
  related: [low-voltage, transformer, ring-main-unit]
- en: voltage
  zh: 電壓
  synonyms: [potential difference]
  chapter: 59W
  definition: The electrical potential difference between two points, measured in volts.
  definitionZh: 兩點之間的電位差，以伏特量度。
  related: [current, voltage-drop]
- en: current
  zh: 電流
  synonyms: [electric current, amperage]
  definition: The rate at which electric charge flows in a conductor, measured in amperes.
  definitionZh: 電荷在導體內流動的速率，以安培量度。
  related: [voltage, overload]
- en: three-phase supply
  zh: 三相供電
  synonyms: [three phase, 3-phase]
  zhSynonyms: [三相電源]
  site: [三相電]
  definition: An alternating supply on three phase conductors, at 380 V between phases in Hong Kong, for motors and large loads.
  definitionZh: 以三條相導體供應的交流電，在香港相間電壓為380伏特，供電動機及大負載使用。
  related: [single-phase-supply, phase-conductor]
- en: single-phase supply
  zh: 單相供電
  synonyms: [single phase]
  zhSynonyms: [單相電源]
  site: [單相電]
  definition: A supply on one phase and neutral, at 220 V in Hong Kong, for lighting and small appliances.
  definitionZh: 以一條相線及中性線供應的電力，在香港為220伏特，供照明及小型電器使用。
  related: [three-phase-supply, neutral-conductor]
- en: transformer
  zh: 變壓器
  abbreviations: [Tx]
  site: [火牛]
  definition: Static equipment that raises or lowers an alternating voltage by induction between windings.
  definitionZh: 藉繞組之間的電磁感應升高或降低交流電壓的設備。
  related: [transformer-room, high-voltage]
- en: transformer room
  zh: 變壓器房
  synonyms: [Tx room, customer substation]
  zhSynonyms: [電力變壓房, 變壓房]
  site: [火牛房]
  mainland: [变压器室, 变电所]
  definition: A room built to the power company's requirements to house its transformers and high voltage switchgear.
  definitionZh: 按電力公司要求建造，用以安放其變壓器及高壓開關設備的房間。
  related: [transformer, switch-room, ring-main-unit]
- en: switch room
  zh: 電掣房
  synonyms: [main switch room, LV switch room, switchroom]
  zhSynonyms: [總掣房, 開關房]
  site: [掣房]
  mainland: [配电室]
  definition: A locked room that houses a building's switchboards and main protective devices.
  definitionZh: 安放大廈掣櫃及主要保護器件的上鎖房間。
  related: [switchboard, transformer-room]
- en: switchboard
  zh: 電掣櫃
  synonyms: [LV switchboard, main switchboard, cubicle switchboard]
  zhSynonyms: [配電盤, 低壓掣櫃, 開關盤]
  site: [掣櫃, 總掣櫃]
  mainland: [配电柜, 开关柜]
  definition: A floor-standing assembly of busbars and circuit breakers that divides the incoming supply among sub-mains.
  definitionZh: 由匯流排及斷路器組成的座地裝置，把輸入電源分配至各分支幹線。
  related: [switch-room, air-circuit-breaker, busbar]
- en: switchgear
  zh: 開關設備
  definition: Switches, circuit breakers and fuses that control, protect and isolate circuits.
  definitionZh: 用以控制、保護及隔離電路的開關、斷路器及熔斷器。
  related: [switchboard, circuit-breaker]
- en: ring main unit
  zh: 環網開關櫃
  abbreviations: [RMU]
  mainland: [环网柜]
  definition: Compact high voltage switchgear that connects a transformer to a ring distribution network.
  definitionZh: 把變壓器接駁至環形配電網的小型高壓開關設備。
  related: [transformer-room, high-voltage]
- en: distribution board
  zh: 配電箱
  abbreviations: [DB]
  synonyms: [MCB board, consumer unit, fuse box]
  zhSynonyms: [配電板]
  site: [電箱, 掣箱, MCB箱]
  chapter: 406E
  definition: An enclosure of protective devices that feeds the final circuits of a flat or area.
  definitionZh: 內置保護器件，向單位或區域內各最終電路供電的箱。
  related: [miniature-circuit-breaker, final-circuit, residual-current-device]
- en: main switch
  zh: 總開關
  zhSynonyms: [總掣]
  site: [大掣]
  definition: The switch that disconnects a whole installation or distribution board from its supply.
  definitionZh: 把整個電力裝置或配電箱與電源切斷的開關。
  related: [isolator, distribution-board]
- en: circuit breaker
  zh: 斷路器
  abbreviations: [CB]
  synonyms: [breaker]
  definition: A switch that opens automatically on overload or fault and can be reset.
  definitionZh: 在過載或故障時自動斷開，並可重新接通的開關。
  related: [miniature-circuit-breaker, air-circuit-breaker, tripping]
- en: miniature circuit breaker
  zh: 微型斷路器
  abbreviations: [MCB]
  mainland: [小型断路器, 空气开关]
  definition: A small rail-mounted circuit breaker that protects a final circuit from overload and short circuit.
  definitionZh: 裝於導軌上，保護最終電路免受過載及短路損害的小型斷路器。
  related: [distribution-board, rcbo]
- en: moulded case circuit breaker
  zh: 模製外殼斷路器
  abbreviations: [MCCB]
  zhSynonyms: [模殼斷路器]
  mainland: [塑壳断路器]
  definition: A circuit breaker in an insulating case, used for sub-mains and larger loads.
  definitionZh: 具絕緣外殼的斷路器，用於分支幹線及較大負載。
  related: [circuit-breaker, switchboard]
- en: air circuit breaker
  zh: 空氣斷路器
  abbreviations: [ACB]
  site: [風掣]
  mainland: [框架断路器, 万能式断路器]
  definition: A large, often withdrawable circuit breaker that quenches its arc in air, typically the incomer of a switchboard.
  definitionZh: 在空氣中滅弧的大型斷路器，多為抽出式，常用作掣櫃的進線開關。
  related: [switchboard, moulded-case-circuit-breaker]
- en: residual current device
  zh: 電流式漏電斷路器
  abbreviations: [RCD, RCCB, ELCB, GFCI]
  synonyms: [earth leakage circuit breaker, residual current circuit breaker]
  zhSynonyms: [漏電斷路器]
  site: [漏電掣, 水氣掣]
  mainland: [漏电保护器, 剩余电流动作保护器]
  chapter: 406E
  definition: A device that cuts the supply when outgoing and returning currents differ, protecting against electric shock.
  definitionZh: 當流出與流回的電流不平衡時切斷電源，以防觸電的器件。
  related: [earth-leakage, rcbo, socket-outlet]
- en: RCBO
  zh: 帶過流保護的漏電斷路器
  synonyms: [residual current breaker with overcurrent protection]
  definition: One device that gives a circuit both earth leakage and overcurrent protection.
  definitionZh: 同時為電路提供漏電及過流保護的單一器件。
  related: [residual-current-device, miniature-circuit-breaker]
- en: fuse
  zh: 熔斷器
  synonyms: [HRC fuse]
  zhSynonyms: [保險絲]
  site: [灰士, 菲士]
  definition: A protective device whose element melts and breaks the circuit when the current is too high.
  definitionZh: 電流過大時熔體熔斷，從而切斷電路的保護器件。
  related: [circuit-breaker, fused-connection-unit]
- en: isolator
  zh: 隔離器
  synonyms: [isolating switch, disconnector, disconnect switch]
  zhSynonyms: [隔離開關]
  site: [隔離掣]
  definition: A manual, usually lockable switch that separates equipment from its supply for safe work.
  definitionZh: 把設備與電源分隔以便安全工作的手動開關，通常可以上鎖。
  related: [main-switch, switchgear]
- en: contactor
  zh: 接觸器
  synonyms: [magnetic contactor]
  site: [索掣]
  definition: An electromagnetically operated switch for frequent or remote switching of motors and lighting.
  definitionZh: 以電磁力操作的開關，用以頻繁或遙距開關電動機及照明。
  related: [relay, motor-starter]
- en: relay
  zh: 繼電器
  definition: A device whose contacts change state on an electrical signal, used in control and protection circuits.
  definitionZh: 因應電訊號而轉換觸點狀態的器件，用於控制及保護電路。
  related: [contactor, circuit-breaker]
- en: busbar
  zh: 匯流排
  site: [銅巴]
  mainland: [母线, 母排]
  definition: A rigid copper or aluminium bar that carries a large current to several circuits.
  definitionZh: 把大電流輸送至多個電路的硬銅條或鋁條。
  related: [busbar-trunking, switchboard]
- en: busbar trunking
  zh: 匯流排槽
  synonyms: [busduct, busway]
  zhSynonyms: [匯流排線槽]
  mainland: [母线槽]
  definition: Factory-made enclosed busbars with tap-off points, often run up a building to supply each floor.
  definitionZh: 廠製的封閉式匯流排，設有分接點，常垂直敷設以向各層供電。
  related: [busbar, meter-room, electrical-rising-main]
- en: electricity meter
  zh: 電錶
  synonyms: [kWh meter, tariff meter]
  zhSynonyms: [電表]
  mainland: [电能表]
  definition: An instrument that records the electrical energy used, in kilowatt-hours.
  definitionZh: 以千瓦小時記錄用電量的儀錶。
  related: [meter-room, current-transformer]
- en: meter room
  zh: 電錶房
  synonyms: [electrical meter room]
  zhSynonyms: [電表房]
  site: [錶房]
  mainland: [电表间]
  definition: A common room on a floor that houses tenants' electricity meters and main switches.
  definitionZh: 樓層內安放各用戶電錶及總開關的公用房間。
  related: [electricity-meter, busbar-trunking]
- en: current transformer
  zh: 電流互感器
  abbreviations: [CT]
  zhSynonyms: [變流器]
  definition: A transformer that scales a large current down for meters and protection relays.
  definitionZh: 把大電流按比例縮小，供儀錶及保護繼電器使用的互感器。
  related: [electricity-meter, relay]
- en: capacitor bank
  zh: 電容器組
  synonyms: [power factor correction panel]
  site: [電容櫃]
  mainland: [无功补偿柜]
  definition: Capacitors switched in steps to raise the power factor of an installation.
  definitionZh: 分級投入以改善電力裝置功率因數的一組電容器。
  related: [power-factor, harmonic-distortion]
- en: power factor
  zh: 功率因數
  abbreviations: [PF]
  definition: The ratio of real power to apparent power; a low value means more current for the same work.
  definitionZh: 有功功率與視在功率之比，數值越低，相同負載所需電流越大。
  related: [capacitor-bank, maximum-demand]
- en: harmonic distortion
  zh: 諧波失真
  abbreviations: [THD]
  synonyms: [harmonics, total harmonic distortion]
  zhSynonyms: [諧波]
  mainland: [谐波畸变]
  definition: Distortion of the supply waveform by electronic loads, which overheats neutrals and transformers.
  definitionZh: 電子負載引致的電力波形變形，可令中性線及變壓器過熱。
  related: [variable-speed-drive, power-factor]
- en: maximum demand
  zh: 最高需求量
  abbreviations: [MD]
  zhSynonyms: [最高用電需求]
  mainland: [最大需量]
  definition: The greatest load that an installation draws at one time, used to size its supply.
  definitionZh: 電力裝置在同一時間的最高負載，用以釐定供電容量。
  related: [diversity-factor, transformer]
- en: diversity factor
  zh: 參差額
  zhSynonyms: [參差因數]
  mainland: [同时系数]
  definition: An allowance in load estimates for the fact that not all equipment runs at full load together.
  definitionZh: 估算負載時，因各設備不會同時滿載運行而採用的系數。
  related: [maximum-demand, cooling-load]
- en: voltage drop
  zh: 電壓降
  synonyms: [volt drop]
  zhSynonyms: [壓降]
  definition: The voltage lost along a cable under load, which often governs the size of long runs.
  definitionZh: 電纜帶負載時沿線損失的電壓，往往決定長距離電纜的尺寸。
  related: [cable, voltage]
- en: short circuit
  zh: 短路
  definition: A fault of very low impedance between conductors that causes a very large current.
  definitionZh: 導體之間出現極低阻抗的故障，引致極大電流。
  related: [overload, circuit-breaker]
- en: overload
  zh: 過載
  zhSynonyms: [過荷, 超負荷]
  definition: A current above the rating of an otherwise sound circuit, caused by too much connected load.
  definitionZh: 電路本身完好，但因接駁過多負載而出現超過額定值的電流。
  related: [short-circuit, tripping]
- en: earth leakage
  zh: 對地漏電
  synonyms: [leakage current]
  zhSynonyms: [漏電]
  definition: Current that escapes to earth through damp, damaged or imperfect insulation.
  definitionZh: 電流經受潮、受損或不良的絕緣流向大地。
  related: [residual-current-device, insulation-resistance-test]
- en: tripping
  zh: 跳掣
  synonyms: [trip]
  zhSynonyms: [跳閘]
  site: [跳大掣]
  mainland: [脱扣]
  definition: The automatic opening of a protective device on a fault or overload.
  definitionZh: 保護器件因故障或過載而自動斷開。
  related: [circuit-breaker, earth-leakage]
- en: final circuit
  zh: 最終電路
  synonyms: [final sub-circuit]
  mainland: [末端回路]
  chapter: 406E
  definition: A circuit that runs from a distribution board directly to sockets, lights or appliances.
  definitionZh: 由配電箱直接供電至插座、照明或器具的電路。
  related: [ring-final-circuit, radial-circuit]
- en: ring final circuit
  zh: 環形最終電路
  synonyms: [ring circuit]
  zhSynonyms: [環形電路]
  definition: A socket circuit whose cable leaves and returns to the same protective device.
  definitionZh: 電纜由保護器件引出，經各插座後返回同一器件的電路。
  related: [radial-circuit, socket-outlet]
- en: radial circuit
  zh: 放射式電路
  synonyms: [radial final circuit]
  zhSynonyms: [放射式最終電路]
  definition: A circuit fed from one end only, which stops at its last outlet.
  definitionZh: 只由一端供電，至最後一個用電點終止的電路。
  related: [ring-final-circuit, final-circuit]
- en: single-line diagram
  zh: 單線圖
  abbreviations: [SLD]
  synonyms: [electrical schematic, one-line diagram]
  mainland: [电气系统图]
  definition: A diagram of power distribution that shows each circuit as one line with its ratings and protection.
  definitionZh: 以單一線條代表每個電路，並標示額定值及保護器件的配電圖。
  related: [schematic-diagram, switchboard]
- en: cable
  zh: 電纜
  synonyms: [electric cable, power cable, electric wire]
  zhSynonyms: [電線]
  definition: One or more insulated conductors, usually sheathed, that carry power or signals.
  definitionZh: 用以傳送電力或訊號的一條或多條絕緣導體，通常附有護套。
  related: [armoured-cable, wiring, cable-tray]
- en: armoured cable
  zh: 裝甲電纜
  abbreviations: [SWA]
  synonyms: [steel wire armoured cable]
  zhSynonyms: [鎧裝電纜]
  site: [裝甲線]
  definition: A cable with a layer of steel wire or tape that resists mechanical damage.
  definitionZh: 設有鋼線或鋼帶層以抵禦機械損傷的電纜。
  related: [cable-gland, xlpe-cable]
- en: XLPE cable
  zh: 交聯聚乙烯電纜
  synonyms: [cross-linked polyethylene cable]
  definition: A cable whose thermosetting insulation allows a higher working temperature and current than PVC.
  definitionZh: 採用熱固性絕緣的電纜，可承受的溫度及電流較聚氯乙烯電纜高。
  related: [cable, armoured-cable]
- en: fire-resistant cable
  zh: 耐火電纜
  synonyms: [FR cable, fire resisting cable]
  zhSynonyms: [防火電纜]
  site: [防火線]
  definition: A cable that keeps working for a stated time in a fire, used for fire services and other essential circuits.
  definitionZh: 在火警中仍能於指定時間內維持供電的電纜，用於消防及其他必要電路。
  related: [essential-power-supply, low-smoke-zero-halogen-cable]
- en: low smoke zero halogen cable
  zh: 低煙無鹵電纜
  abbreviations: [LSZH, LSOH]
  site: [低煙無毒線]
  definition: A cable whose covering gives off little smoke and corrosive gas when it burns.
  definitionZh: 外層燃燒時只釋出少量煙霧及腐蝕性氣體的電纜。
  related: [fire-resistant-cable, cable]
- en: flexible cord
  zh: 軟電線
  synonyms: [flex, flexible cable]
  zhSynonyms: [軟線]
  definition: A cable of finely stranded conductors for connecting movable appliances.
  definitionZh: 由多股幼導線組成，用以接駁可移動器具的電線。
  related: [plug, cable-reel]
- en: phase conductor
  zh: 相導體
  synonyms: [live conductor, live wire, line conductor]
  zhSynonyms: [相線]
  site: [火線]
  chapter: 406E
  definition: A conductor at supply voltage, coloured brown, black or grey in new wiring.
  definitionZh: 帶有供電電壓的導體，在新線路中以棕、黑或灰色識別。
  related: [neutral-conductor, circuit-protective-conductor]
- en: neutral conductor
  zh: 中性導體
  synonyms: [neutral, neutral wire]
  zhSynonyms: [中性線]
  site: [中線]
  mainland: [零线]
  chapter: 406E
  definition: The return conductor connected to the star point of the supply, coloured blue in new wiring.
  definitionZh: 接駁電源中性點的回流導體，在新線路中以藍色識別。
  related: [phase-conductor, single-phase-supply]
- en: circuit protective conductor
  zh: 電路保護導體
  abbreviations: [CPC]
  synonyms: [earth wire, earth conductor, ground wire]
  zhSynonyms: [地線, 接地線]
  site: [水線]
  mainland: [保护接地线, PE线]
  definition: The green-and-yellow conductor that connects equipment metalwork to the main earthing terminal.
  definitionZh: 把設備金屬部分接至總接地終端的黃綠色導體。
  related: [earthing, exposed-conductive-part]
- en: earthing
  zh: 接地
  synonyms: [grounding]
  site: [落水線]
  chapter: 406E
  definition: Connecting metalwork to the ground so that a fault operates the protective device.
  definitionZh: 把金屬部分與大地連接，使故障發生時保護器件能夠動作。
  related: [earth-electrode, equipotential-bonding]
- en: earth electrode
  zh: 接地極
  synonyms: [earth rod]
  zhSynonyms: [接地棒]
  mainland: [接地体]
  chapter: 406E
  definition: A rod, plate or tape buried to make electrical contact with the ground.
  definitionZh: 埋於地下，與大地保持電氣接觸的金屬棒、板或帶。
  related: [earth-pit, earthing]
- en: earth pit
  zh: 接地井
  synonyms: [earth inspection pit]
  site: [水線井]
  definition: A small covered chamber that gives access to an earth electrode for testing.
  definitionZh: 設有蓋板的小井，方便檢查及測試接地極。
  related: [earth-electrode, lightning-protection-system]
- en: equipotential bonding
  zh: 等電位接駁
  synonyms: [bonding, supplementary bonding]
  mainland: [等电位联结]
  definition: Joining pipes, window frames and other metalwork to the earthing system so that no dangerous voltage arises between them.
  definitionZh: 把喉管、窗框等金屬部分接至接地系統，避免彼此之間出現危險電壓。
  related: [extraneous-conductive-part, earthing]
- en: exposed conductive part
  zh: 外露非帶電金屬部分
  mainland: [外露可导电部分]
  chapter: 406E
  definition: Touchable metalwork of electrical equipment, such as a casing, that could become live in a fault.
  definitionZh: 電力器具上可觸及，並可能因故障而帶電的金屬部分，例如機殼。
  related: [extraneous-conductive-part, circuit-protective-conductor]
- en: extraneous conductive part
  zh: 非電氣裝置金屬部分
  mainland: [外界可导电部分]
  chapter: 406E
  definition: Metalwork outside the electrical installation, such as a water pipe, that can introduce earth potential.
  definitionZh: 不屬電力裝置但可引入地電位的金屬部分，例如水喉。
  related: [equipotential-bonding, exposed-conductive-part]
- en: lightning protection system
  zh: 避雷系統
  abbreviations: [LPS]
  synonyms: [lightning protection]
  zhSynonyms: [防雷系統]
  mainland: [防雷装置]
  definition: Air terminations, down conductors and electrodes that carry a lightning strike safely to earth.
  definitionZh: 由接閃裝置、引下線及接地極組成，把雷電安全導入大地的系統。
  related: [air-termination, down-conductor, surge-protective-device]
- en: air termination
  zh: 接閃器
  synonyms: [air terminal]
  zhSynonyms: [避雷帶]
  definition: The rods or tapes on a roof that intercept lightning.
  definitionZh: 裝於屋頂以截接雷擊的金屬針或金屬帶。
  related: [lightning-protection-system, down-conductor]
- en: down conductor
  zh: 引下線
  zhSynonyms: [引下導體]
  definition: The tape or bonded reinforcement that leads lightning current from the roof to earth.
  definitionZh: 把雷電流由屋頂引至接地極的金屬帶或相連鋼筋。
  related: [air-termination, earth-electrode]
- en: surge protective device
  zh: 電湧保護器
  abbreviations: [SPD]
  synonyms: [surge arrester, surge protector]
  zhSynonyms: [防雷器]
  mainland: [浪涌保护器]
  definition: A device that diverts brief overvoltages from lightning or switching away from equipment.
  definitionZh: 疏導雷擊或開關操作引起的瞬間過電壓，以保護設備的器件。
  related: [lightning-protection-system, distribution-board]
- en: conduit
  zh: 導管
  synonyms: [electrical conduit, GI conduit, PVC conduit]
  zhSynonyms: [電線導管, 線管]
  site: [燈喉, 電線喉]
  mainland: [穿线管]
  definition: A steel or plastic tube into which cables are drawn for protection.
  definitionZh: 供電線穿入以作保護的鋼管或膠管。
  related: [concealed-conduit, trunking, draw-wire]
- en: concealed conduit
  zh: 暗藏導管
  synonyms: [cast-in conduit]
  site: [暗喉, 暗燈喉]
  mainland: [暗敷线管]
  definition: Conduit cast into concrete or chased into a wall so that it is hidden by the finishes.
  definitionZh: 預埋於混凝土或藏於牆坑內，由飾面遮蓋的導管。
  related: [conduit, first-fix, wall-chaser]
- en: flexible conduit
  zh: 軟導管
  zhSynonyms: [金屬軟管]
  site: [軟喉, 蛇喉]
  definition: Bendable conduit for the final connection to motors, ceiling lights and other equipment that may move.
  definitionZh: 可彎曲的導管，用以接駁電動機、天花燈具等可能移動的設備。
  related: [conduit, junction-box]
- en: trunking
  zh: 線槽
  synonyms: [cable trunking]
  zhSynonyms: [電線槽]
  mainland: [槽盒]
  definition: A rectangular enclosure with a removable lid in which cables are laid.
  definitionZh: 設有可拆蓋板，供敷設電線的矩形槽。
  related: [conduit, cable-tray]
- en: cable tray
  zh: 電纜托盤
  zhSynonyms: [電纜架]
  site: [線架]
  mainland: [电缆桥架]
  definition: A perforated metal tray that supports sheathed cables along their route.
  definitionZh: 沿線承托有護套電纜的多孔金屬托盤。
  related: [cable-ladder, trunking]
- en: cable ladder
  zh: 電纜梯架
  zhSynonyms: [電纜梯]
  site: [線梯]
  mainland: [梯式桥架]
  definition: A support of side rails and rungs for heavy cables and vertical runs.
  definitionZh: 由側軌及橫檔組成，承托重型或垂直電纜的支架。
  related: [cable-tray, armoured-cable]
- en: cable gland
  zh: 電纜封套
  mainland: [格兰头, 电缆密封套]
  definition: A fitting that grips and seals a cable where it enters an enclosure, and earths its armour.
  definitionZh: 在電纜進入箱體處加以夾緊、密封並把裝甲接地的配件。
  related: [armoured-cable, cable-lug]
- en: cable lug
  zh: 電纜接線耳
  synonyms: [crimp lug]
  site: [線耳]
  mainland: [线鼻子, 接线端子]
  definition: A terminal crimped on a conductor so that it can be bolted to equipment.
  definitionZh: 壓接於導體末端，以便用螺栓接駁設備的端子。
  related: [crimping-tool, cable-gland]
- en: junction box
  zh: 接線盒
  abbreviations: [JB]
  synonyms: [adaptable box]
  zhSynonyms: [接線箱, 分線盒]
  definition: A covered box in which cables are joined or branched.
  definitionZh: 供電線接駁或分支的有蓋盒。
  related: [conduit, back-box]
- en: back box
  zh: 底盒
  synonyms: [switch box, mounting box]
  site: [底箱]
  mainland: [暗盒, 86盒]
  definition: The box fixed in or on a wall behind a switch or socket.
  definitionZh: 裝於牆內或牆面，供安裝開關或插座的盒。
  related: [socket-outlet, concealed-conduit]
- en: draw wire
  zh: 拉線
  synonyms: [fish tape, pull wire]
  zhSynonyms: [引線]
  mainland: [穿线器]
  definition: A wire left in or pushed through a conduit to pull cables in.
  definitionZh: 預留或穿入導管內，用以牽引電線的線。
  related: [conduit, wiring]
- en: wiring
  zh: 線路裝置
  synonyms: [wiring installation, electrical wiring]
  zhSynonyms: [佈線, 電線線路]
  site: [穿線, 拉電線]
  mainland: [布线]
  chapter: "406"
  definition: The cables, enclosures and accessories that distribute electricity within premises.
  definitionZh: 在處所內分配電力的電線、線管及附件。
  related: [cable, conduit, final-circuit]
- en: socket outlet
  zh: 插座
  synonyms: [socket, power point, 13A socket, receptacle]
  zhSynonyms: [電源插座]
  site: [插蘇, 蘇位, 插蘇位]
  definition: A fixed outlet that receives a plug; Hong Kong mainly uses the three-pin 13 A pattern.
  definitionZh: 供插頭插入的固定電源出口，香港主要採用13安培三腳式。
  related: [plug, ring-final-circuit, residual-current-device]
- en: plug
  zh: 插頭
  synonyms: [electric plug]
  site: [插蘇頭]
  definition: The pinned connector on a flexible cord that fits a socket outlet.
  definitionZh: 裝於軟電線末端，供插入插座的帶腳接頭。
  related: [socket-outlet, flexible-cord]
- en: fused connection unit
  zh: 熔斷器接線盒
  synonyms: [fused spur, fuse spur unit]
  site: [灰士蘇, 菲士蘇]
  definition: An accessory with its own fuse that permanently connects a fixed appliance to a circuit.
  definitionZh: 內置熔斷器，把固定器具永久接駁至電路的附件。
  related: [fuse, socket-outlet]
- en: light switch
  zh: 照明開關
  synonyms: [lighting switch]
  zhSynonyms: [電燈開關]
  site: [燈掣]
  definition: A wall switch that controls lighting from one or more positions.
  definitionZh: 在一個或多個位置控制照明的牆上開關。
  related: [luminaire, back-box]
- en: emergency generator
  zh: 應急發電機
  synonyms: [standby generator, emergency genset]
  zhSynonyms: [緊急發電機, 後備發電機]
  mainland: [应急柴油发电机]
  definition: A permanent diesel generator that starts on mains failure to supply fire services and other essential loads.
  definitionZh: 在市電中斷時自動啟動，向消防及其他必要負載供電的固定柴油發電機。
  related: [automatic-transfer-switch, essential-power-supply]
- en: automatic transfer switch
  zh: 自動轉換開關
  abbreviations: [ATS]
  synonyms: [automatic changeover switch]
  site: [自動轉換掣]
  mainland: [双电源切换开关]
  definition: A switch that moves a load to its standby supply when the normal one fails.
  definitionZh: 在正常電源中斷時把負載轉至後備電源的開關。
  related: [emergency-generator, essential-power-supply]
- en: uninterruptible power supply
  zh: 不間斷電源
  abbreviations: [UPS]
  zhSynonyms: [不間斷供電系統]
  definition: Battery and inverter equipment that keeps critical loads running without a break when the mains fails.
  definitionZh: 市電中斷時以電池及逆變器持續向重要負載供電的設備。
  related: [inverter, emergency-generator]
- en: essential power supply
  zh: 必要電源
  synonyms: [essential supply, emergency power supply]
  zhSynonyms: [應急電源, 緊急電源]
  definition: The part of the distribution that is backed by a generator or second source for life safety and critical loads.
  definitionZh: 由發電機或第二電源支援，供生命安全及重要負載使用的配電部分。
  related: [emergency-generator, fire-resistant-cable]
- en: electric motor
  zh: 電動機
  synonyms: [motor]
  zhSynonyms: [馬達, 摩托]
  site: [摩打]
  mainland: [电机]
  definition: A machine that turns electrical energy into rotation to drive pumps, fans and lifts.
  definitionZh: 把電能轉為旋轉動力，以驅動水泵、風機及升降機的機器。
  related: [motor-starter, variable-speed-drive]
- en: motor starter
  zh: 電動機起動器
  synonyms: [starter, star-delta starter, direct-on-line starter]
  zhSynonyms: [起動器]
  mainland: [启动器]
  definition: Control gear that starts and stops a motor and protects it from overload.
  definitionZh: 用以起動及停止電動機，並提供過載保護的控制器。
  related: [contactor, motor-control-centre]
- en: motor control centre
  zh: 電動機控制中心
  abbreviations: [MCC]
  synonyms: [motor control panel]
  zhSynonyms: [電動機控制櫃]
  definition: A cabinet that groups the starters and controls of several motors on a common busbar.
  definitionZh: 把多部電動機的起動器及控制器集中於共用匯流排的電櫃。
  related: [motor-starter, switchboard]
- en: variable speed drive
  zh: 變速驅動器
  abbreviations: [VSD, VFD, VVVF]
  synonyms: [variable frequency drive, frequency inverter]
  zhSynonyms: [變頻器]
  definition: An electronic controller that varies motor speed by changing the supply frequency, saving energy at part load.
  definitionZh: 藉改變供電頻率調節電動機轉速，在部分負載時節能的電子控制器。
  related: [electric-motor, harmonic-distortion]
- en: ingress protection rating
  zh: 防護等級
  synonyms: [IP rating, IP code]
  zhSynonyms: [防水防塵等級]
  definition: A two-digit code for how well an enclosure keeps out solids and water, such as IP65.
  definitionZh: 以兩位數字表示外殼防止固體及水進入的程度，例如IP65。
  related: [luminaire, junction-box]
- en: EV charger
  zh: 電動車充電器
  synonyms: [electric vehicle charger, EV charging facility]
  zhSynonyms: [電動車充電設施]
  mainland: [充电桩]
  definition: Fixed equipment at a parking space that supplies and controls the charging of an electric vehicle.
  definitionZh: 裝於泊車位，為電動車供電及控制充電的固定設備。
  related: [maximum-demand, final-circuit]
- en: luminaire
  zh: 燈具
  synonyms: [light fitting, lighting fixture]
  zhSynonyms: [照明器, 燈飾]
  site: [燈盤]
  definition: A complete lighting unit with its light source, housing and control gear.
  definitionZh: 包括光源、外殼及控制器的完整照明組件。
  related: [downlight, led-lighting, illuminance]
- en: downlight
  zh: 筒燈
  synonyms: [recessed downlight]
  definition: A small luminaire, usually recessed in a ceiling, that directs light downward.
  definitionZh: 通常嵌入天花，向下照射的小型燈具。
  related: [luminaire, led-lighting]
- en: fluorescent tube
  zh: 熒光管
  synonyms: [fluorescent lamp]
  zhSynonyms: [螢光管, 熒光燈]
  site: [光管]
  mainland: [日光灯]
  definition: A tubular discharge lamp with a phosphor coating, such as the T5 or T8 size.
  definitionZh: 內壁塗有熒光粉的管狀放電燈，例如T5及T8。
  related: [luminaire, led-lighting]
- en: LED lighting
  zh: 發光二極管照明
  abbreviations: [LED]
  synonyms: [LED lamp]
  zhSynonyms: [LED燈]
  definition: Lighting from semiconductor diodes, which uses less energy and lasts longer than older lamps.
  definitionZh: 以半導體二極管發光的照明，較傳統燈泡省電耐用。
  related: [luminaire, lighting-power-density]
- en: floodlight
  zh: 泛光燈
  synonyms: [flood lamp]
  site: [大光燈]
  mainland: [投光灯]
  definition: A powerful wide-beam luminaire for sites, sports grounds and facades.
  definitionZh: 照射地盤、運動場或外牆的強力寬光束燈具。
  related: [luminaire, lighting-tower]
- en: illuminance
  zh: 照度
  synonyms: [lux level, illumination level]
  zhSynonyms: [照明度, 光度]
  definition: The light falling on a unit area of surface, measured in lux.
  definitionZh: 每單位面積表面所接收的光量，以勒克斯量度。
  related: [luminaire, lighting-power-density]
- en: colour temperature
  zh: 色溫
  abbreviations: [CCT]
  definition: How warm or cool a white light appears, expressed in kelvins.
  definitionZh: 白光偏暖或偏冷的程度，以開爾文表示。
  related: [led-lighting, illuminance]
- en: occupancy sensor
  zh: 佔用感應器
  synonyms: [motion sensor, PIR sensor]
  zhSynonyms: [動態感應器]
  mainland: [人体感应器]
  definition: A sensor that switches lighting or air conditioning according to whether people are present.
  definitionZh: 按是否有人在場而開關照明或空調的感應器。
  related: [time-switch, building-management-system]
- en: time switch
  zh: 時間開關
  synonyms: [timer switch]
  site: [時間掣]
  mainland: [定时开关]
  definition: A switch that turns a circuit on and off at set times.
  definitionZh: 按預設時間接通及切斷電路的開關。
  related: [contactor, occupancy-sensor]
- en: electric water heater
  zh: 電熱水器
  site: [電熱水爐]
  definition: An appliance that heats water electrically, either in a storage vessel or as it flows.
  definitionZh: 以電力把水加熱的器具，分為儲水式及即熱式。
  related: [gas-water-heater, calorifier]
- en: MVAC
  zh: 機械通風及空調
  abbreviations: [HVAC, ACMV]
  synonyms: [mechanical ventilation and air conditioning, heating ventilation and air conditioning]
  site: [冷氣工程]
  mainland: [暖通空调, 暖通]
  definition: The building services trade and systems that cool, ventilate and dehumidify a building.
  definitionZh: 為建築物製冷、通風及抽濕的屋宇裝備系統及行業。
  related: [air-conditioning, mechanical-ventilation, chiller]
- en: air conditioning
  zh: 空氣調節
  abbreviations: [AC, A/C]
  synonyms: [air con]
  zhSynonyms: [空調]
  site: [冷氣]
  definition: The control of the temperature, humidity and cleanliness of indoor air.
  definitionZh: 控制室內空氣的溫度、濕度及潔淨程度。
  related: [central-air-conditioning, split-type-air-conditioner, air-conditioner]
- en: central air conditioning
  zh: 中央空調
  zhSynonyms: [中央空調系統]
  site: [中央冷氣]
  mainland: [集中空调]
  definition: A system in which one plant produces cooling for distribution throughout a building.
  definitionZh: 由一組機房設備集中製冷，再分配至整幢建築物的系統。
  related: [chiller, air-handling-unit, fan-coil-unit]
- en: chiller
  zh: 製冷機
  synonyms: [chiller plant, water chiller]
  zhSynonyms: [冷水機組, 冷水機, 冷凍機]
  site: [凍水機]
  definition: A refrigeration machine that produces chilled water for air conditioning.
  definitionZh: 為空調系統生產冷凍水的製冷機器。
  related: [air-cooled-chiller, water-cooled-chiller, chilled-water]
- en: air-cooled chiller
  zh: 氣冷式製冷機
  zhSynonyms: [風冷式冷水機組]
  site: [風冷機]
  mainland: [风冷冷水机组]
  definition: A chiller that rejects heat directly to outdoor air with fans.
  definitionZh: 以風扇把熱量直接排至室外空氣的製冷機。
  related: [chiller, water-cooled-chiller]
- en: water-cooled chiller
  zh: 水冷式製冷機
  zhSynonyms: [水冷式冷水機組]
  site: [水冷機]
  mainland: [水冷冷水机组]
  definition: A chiller that rejects heat to cooling tower water or seawater, usually more efficiently than to air.
  definitionZh: 把熱量排至冷卻塔循環水或海水的製冷機，效率通常高於氣冷式。
  related: [cooling-tower, condenser-water]
- en: cooling tower
  zh: 冷卻塔
  zhSynonyms: [冷卻水塔]
  site: [水塔]
  definition: Equipment that cools condenser water by evaporating a little of it in a stream of air.
  definitionZh: 在氣流中蒸發少量水分，從而降低冷卻水溫度的設備。
  related: [water-cooled-chiller, fresh-water-cooling-towers-scheme, legionnaires-disease]
- en: Fresh Water Cooling Towers Scheme
  zh: 淡水冷卻塔計劃
  synonyms: [FWCT Scheme]
  definition: EMSD's scheme under which non-domestic buildings may use mains water in evaporative cooling towers.
  definitionZh: 機電工程署的計劃，讓非住用建築物申請在蒸發式冷卻塔使用淡水。
  related: [cooling-tower, legionnaires-disease]
- en: legionnaires' disease
  zh: 退伍軍人病
  zhSynonyms: [退伍軍人症]
  mainland: [军团病]
  definition: A pneumonia caught by inhaling water droplets that carry legionella bacteria, for example from poorly kept cooling towers or hot water systems.
  definitionZh: 因吸入帶有退伍軍人桿菌的水霧而感染的肺炎，源頭可以是保養欠佳的冷卻塔或熱水系統。
  related: [cooling-tower, chemical-dosing]
- en: district cooling system
  zh: 區域供冷系統
  abbreviations: [DCS]
  definition: A central plant that pipes chilled water to many buildings, as at Kai Tak.
  definitionZh: 由中央廠房經管道向多幢建築物供應冷凍水的系統，例如啟德的系統。
  related: [chilled-water, heat-exchanger]
- en: chilled water
  zh: 冷凍水
  abbreviations: [CHW]
  zhSynonyms: [冷水]
  site: [凍水, 雪水]
  definition: Water cooled by a chiller and circulated to the coils of air-side equipment.
  definitionZh: 經製冷機冷卻後，循環至各空調設備盤管的水。
  related: [chiller, chilled-water-pipe, cooling-coil]
- en: chilled water pipe
  zh: 冷凍水管
  zhSynonyms: [冷水管]
  site: [凍水喉, 雪水喉]
  definition: Insulated flow and return pipework between chillers and cooling coils.
  definitionZh: 連接製冷機與冷卻盤管的保溫供水及回水管。
  related: [pipe-insulation, chilled-water-pump]
- en: chilled water pump
  zh: 冷凍水泵
  abbreviations: [CHWP]
  site: [凍水泵]
  definition: A pump that circulates chilled water through the chillers or around the building.
  definitionZh: 使冷凍水在製冷機或大廈管網內循環的水泵。
  related: [chilled-water, variable-speed-drive]
- en: condenser water
  zh: 冷卻水
  synonyms: [condensing water]
  definition: Water that carries heat from a chiller's condenser to a cooling tower or the sea.
  definitionZh: 把製冷機冷凝器的熱量帶往冷卻塔或海中的水。
  related: [cooling-tower, condenser]
- en: condensate drain
  zh: 冷凝水排水管
  synonyms: [condensate pipe]
  zhSynonyms: [冷凝水管]
  site: [冷氣去水喉]
  definition: A pipe that takes away the water which condenses on a cooling coil.
  definitionZh: 排走冷卻盤管上凝結水分的喉管。
  related: [fan-coil-unit, cooling-coil]
- en: compressor
  zh: 壓縮機
  synonyms: [refrigeration compressor]
  definition: The component that raises refrigerant pressure and drives it round the refrigeration cycle.
  definitionZh: 提升製冷劑壓力，推動製冷循環的部件。
  related: [condenser, evaporator, refrigerant]
- en: condenser
  zh: 冷凝器
  definition: The heat exchanger in which hot refrigerant gas gives up heat and turns to liquid.
  definitionZh: 高溫氣態製冷劑在其中放熱並變為液體的熱交換器。
  related: [compressor, condenser-water]
- en: evaporator
  zh: 蒸發器
  definition: The heat exchanger in which refrigerant boils and absorbs heat from air or water.
  definitionZh: 製冷劑在其中蒸發，吸收空氣或水的熱量的熱交換器。
  related: [expansion-valve, compressor]
- en: expansion valve
  zh: 膨脹閥
  definition: A valve that lowers refrigerant pressure and meters its flow into the evaporator.
  definitionZh: 降低製冷劑壓力並調節其進入蒸發器流量的閥。
  related: [evaporator, refrigerant]
- en: refrigerant
  zh: 製冷劑
  zhSynonyms: [冷媒]
  site: [雪種]
  definition: The working fluid that moves heat by evaporating and condensing, such as R32 or R134a.
  definitionZh: 藉蒸發及冷凝轉移熱量的工作流體，例如R32及R134a。
  related: [refrigerant-pipe, compressor]
- en: refrigerant pipe
  zh: 製冷劑管
  zhSynonyms: [冷媒管]
  site: [雪種喉]
  definition: Insulated copper tube that carries refrigerant between indoor and outdoor units.
  definitionZh: 在室內機與室外機之間輸送製冷劑的保溫銅管。
  related: [refrigerant, split-type-air-conditioner]
- en: heat exchanger
  zh: 熱交換器
  abbreviations: [HX, PHE]
  synonyms: [plate heat exchanger]
  mainland: [换热器]
  definition: Equipment that passes heat between two fluids without mixing them.
  definitionZh: 在兩種流體不混合的情況下傳遞熱量的設備。
  related: [district-cooling-system, calorifier]
- en: heat pump
  zh: 熱泵
  definition: A refrigeration machine used to heat water or air with heat drawn from a cooler source.
  definitionZh: 從較低溫來源抽取熱量，用以加熱水或空氣的製冷循環機器。
  related: [coefficient-of-performance, boiler]
- en: boiler
  zh: 鍋爐
  synonyms: [steam boiler, hot water boiler]
  definition: A closed vessel that produces steam or hot water from fuel or electricity.
  definitionZh: 以燃料或電力產生蒸汽或熱水的密封容器。
  related: [calorifier, flue]
- en: calorifier
  zh: 加熱儲水器
  synonyms: [hot water cylinder]
  zhSynonyms: [熱水缸]
  mainland: [容积式换热器]
  definition: A storage vessel in which water is heated indirectly by a coil of steam or hot water.
  definitionZh: 以蒸汽或熱水盤管間接加熱存水的容器。
  related: [boiler, heat-exchanger]
- en: expansion tank
  zh: 膨脹水箱
  synonyms: [feed and expansion tank, expansion vessel]
  zhSynonyms: [膨脹水缸]
  definition: A tank that takes up changes of water volume in a closed heating or cooling circuit.
  definitionZh: 容納封閉式冷熱水系統內水體積變化的水箱。
  related: [chilled-water, automatic-air-vent]
- en: air handling unit
  zh: 空氣處理機
  abbreviations: [AHU]
  synonyms: [air handler]
  zhSynonyms: [空氣處理機組]
  site: [風櫃]
  mainland: [组合式空调机组, 空气处理机组]
  definition: A casing with fan, filters and coils that conditions air and delivers it through ducts.
  definitionZh: 內置風機、過濾器及盤管，處理空氣後經風喉送出的機組。
  related: [primary-air-unit, cooling-coil, air-duct]
- en: primary air unit
  zh: 鮮風處理機
  abbreviations: [PAU]
  synonyms: [primary air handling unit, fresh air unit]
  site: [鮮風櫃]
  mainland: [新风机组]
  definition: An air handling unit that filters and pre-cools outdoor air for fan coil units or other air handlers.
  definitionZh: 把室外空氣過濾及預冷，再送往盤管式風機或其他風櫃的機組。
  related: [fresh-air, fan-coil-unit]
- en: fan coil unit
  zh: 盤管式風機
  abbreviations: [FCU]
  synonyms: [fan coil]
  zhSynonyms: [風機盤管, 盤管風機]
  definition: A small unit, usually above a ceiling, that blows room air over a chilled water coil.
  definitionZh: 把室內空氣吹過冷凍水盤管的小型機組，通常裝於天花內。
  related: [primary-air-unit, thermostat, condensate-drain]
- en: split-type air conditioner
  zh: 分體式冷氣機
  synonyms: [split unit, split AC]
  zhSynonyms: [分體式空調機]
  site: [分體機, 分體冷氣]
  mainland: [分体空调]
  definition: An air conditioner with separate indoor and outdoor units joined by refrigerant pipes.
  definitionZh: 室內機與室外機分開，以製冷劑管連接的冷氣機。
  related: [refrigerant-pipe, window-type-air-conditioner]
- en: window-type air conditioner
  zh: 窗口式冷氣機
  synonyms: [window unit]
  site: [窗口機, 窗口冷氣]
  mainland: [窗式空调]
  definition: A one-piece air conditioner mounted through a window or wall opening.
  definitionZh: 安裝於窗口或牆洞的一體式冷氣機。
  related: [split-type-air-conditioner, condensate-drain]
- en: variable refrigerant flow system
  zh: 可變製冷劑流量系統
  abbreviations: [VRF, VRV]
  synonyms: [variable refrigerant volume]
  zhSynonyms: [可變冷媒流量系統]
  mainland: [多联机]
  definition: A system in which an outdoor unit serves many indoor units by varying the refrigerant sent to each.
  definitionZh: 由室外機按需要調節製冷劑流量，供應多部室內機的系統。
  related: [split-type-air-conditioner, refrigerant]
- en: computer room air conditioner
  zh: 電腦房空調機
  abbreviations: [CRAC]
  synonyms: [precision air conditioner]
  zhSynonyms: [恆溫恆濕機]
  mainland: [精密空调]
  definition: A unit that closely controls temperature and humidity in server rooms and data centres.
  definitionZh: 精密控制伺服器房及數據中心溫度和濕度的空調機。
  related: [relative-humidity, equipment-rack]
- en: variable air volume system
  zh: 可變風量系統
  abbreviations: [VAV]
  synonyms: [VAV box]
  mainland: [变风量系统]
  definition: An air system that holds each zone's temperature by varying its airflow through terminal boxes.
  definitionZh: 藉末端風箱調節送風量，以維持各區溫度的空調系統。
  related: [air-handling-unit, variable-speed-drive]
- en: cooling coil
  zh: 冷卻盤管
  mainland: [表冷器]
  definition: Finned tubes carrying chilled water or refrigerant that cool and dehumidify passing air.
  definitionZh: 內有冷凍水或製冷劑的翅片管，用以冷卻流過的空氣及抽濕。
  related: [air-handling-unit, chilled-water]
- en: air filter
  zh: 空氣過濾器
  site: [隔塵網]
  definition: A panel or bag of fibrous material that removes particles from an airstream.
  definitionZh: 以纖維物料製成，清除氣流中微粒的濾網或濾袋。
  related: [air-handling-unit, electrostatic-precipitator]
- en: air duct
  zh: 風管
  synonyms: [duct, ductwork, ducting]
  zhSynonyms: [通風管道, 風槽]
  site: [風喉]
  definition: A passage, usually of galvanised sheet steel, that carries air for ventilation or air conditioning.
  definitionZh: 輸送通風或空調空氣的管道，通常以鍍鋅鐵片製成。
  related: [flexible-duct, fire-damper, duct-leakage-test]
- en: flexible duct
  zh: 軟風管
  site: [軟風喉]
  mainland: [柔性风管]
  definition: A short wire-reinforced hose that links rigid ductwork to an air outlet.
  definitionZh: 以鋼線加固，連接硬風管與風口的短軟管。
  related: [air-duct, air-diffuser]
- en: plenum
  zh: 靜壓箱
  synonyms: [plenum box, air plenum]
  site: [風箱]
  definition: A box or void that collects air and evens out its pressure before distribution.
  definitionZh: 匯集空氣並平均其壓力，然後再分配的箱體或空間。
  related: [air-diffuser, return-air]
- en: air diffuser
  zh: 散流器
  synonyms: [diffuser, linear diffuser]
  zhSynonyms: [出風口]
  site: [風咀, 風嘴]
  mainland: [送风口]
  definition: An outlet that spreads supply air so that it mixes with room air without draughts.
  definitionZh: 把送風擴散，使其與室內空氣均勻混合的風口。
  related: [air-grille, supply-air]
- en: air grille
  zh: 風口格柵
  synonyms: [grille, return air grille]
  site: [風口百葉]
  mainland: [百叶风口]
  definition: A slatted cover over a supply, return or exhaust air opening.
  definitionZh: 裝於送風、回風或排風口的條狀面罩。
  related: [air-diffuser, return-air]
- en: volume control damper
  zh: 風量調節閘
  abbreviations: [VCD]
  synonyms: [damper, balancing damper]
  site: [風閘]
  mainland: [风量调节阀, 风阀]
  definition: Adjustable blades in a duct that set the airflow in a branch.
  definitionZh: 風管內可調校的葉片，用以設定支管的風量。
  related: [air-balancing, fire-damper]
- en: duct silencer
  zh: 風管消聲器
  synonyms: [sound attenuator, silencer]
  zhSynonyms: [滅聲器]
  definition: A duct section with absorbent splitters that reduces fan noise.
  definitionZh: 內設吸音隔片以減低風機噪音的一段風管。
  related: [air-duct, centrifugal-fan]
- en: supply air
  zh: 送風
  abbreviations: [SA]
  zhSynonyms: [供風]
  definition: Treated air delivered to a room.
  definitionZh: 經處理後送入室內的空氣。
  related: [return-air, air-diffuser]
- en: return air
  zh: 回風
  abbreviations: [RA]
  definition: Room air drawn back to the air-conditioning unit to be treated again.
  definitionZh: 由室內抽回空調機再作處理的空氣。
  related: [supply-air, plenum]
- en: fresh air
  zh: 鮮風
  abbreviations: [FA, OA]
  synonyms: [outdoor air]
  zhSynonyms: [新鮮空氣]
  mainland: [新风]
  definition: Outdoor air brought in to dilute indoor pollutants.
  definitionZh: 為稀釋室內污染物而引入的室外空氣。
  related: [primary-air-unit, air-change-rate]
- en: exhaust air
  zh: 排風
  synonyms: [extract air]
  zhSynonyms: [排氣]
  site: [抽氣]
  definition: Air removed from a space and discharged outdoors.
  definitionZh: 由室內抽走並排出室外的空氣。
  related: [exhaust-fan, make-up-air]
- en: make-up air
  zh: 補風
  zhSynonyms: [補充空氣]
  definition: Air supplied to replace what an exhaust or smoke extraction system removes.
  definitionZh: 為補充排風或排煙系統抽走的空氣而供應的空氣。
  related: [exhaust-air, kitchen-exhaust-hood]
- en: mechanical ventilation
  zh: 機械通風
  abbreviations: [MV]
  definition: The supply or removal of air by fans rather than through windows.
  definitionZh: 以風機而非窗戶供應或排走空氣。
  related: [ventilating-system, air-change-rate]
- en: ventilating system
  zh: 通風系統
  synonyms: [ventilation system]
  chapter: "123"
  definition: The fans, ducts, filters and dampers that move air through a building. Some systems need yearly inspection by a registered specialist contractor.
  definitionZh: 使空氣在建築物內流通的風機、風管、過濾器及風閘。部分系統須每年由註冊專門承建商檢查。
  related: [mechanical-ventilation, fire-damper]
- en: exhaust fan
  zh: 抽氣扇
  abbreviations: [EAF]
  synonyms: [extract fan, extractor fan]
  zhSynonyms: [排氣扇]
  mainland: [排风机]
  definition: A fan that draws stale air from a room to the outside.
  definitionZh: 把室內污濁空氣抽出室外的風扇。
  related: [exhaust-air, axial-fan]
- en: centrifugal fan
  zh: 離心式風機
  zhSynonyms: [離心式風扇]
  mainland: [离心风机]
  definition: A fan whose impeller throws air outward into a scroll casing, suited to high duct resistance.
  definitionZh: 葉輪把空氣向外甩入蝸殼的風機，適用於阻力較高的風管系統。
  related: [axial-fan, static-pressure]
- en: axial fan
  zh: 軸流式風機
  synonyms: [axial flow fan]
  zhSynonyms: [軸流式風扇]
  mainland: [轴流风机]
  definition: A fan that moves air along its shaft, giving large volumes at modest pressure.
  definitionZh: 沿轉軸方向推動空氣的風機，風量大而風壓較低。
  related: [centrifugal-fan, jet-fan]
- en: jet fan
  zh: 射流風機
  synonyms: [impulse fan]
  zhSynonyms: [噴射式風扇]
  mainland: [诱导风机]
  definition: A ceiling-hung fan that drives air along a tunnel or car park without ducts.
  definitionZh: 懸掛於頂部，無須風管而推動隧道或停車場空氣的風機。
  related: [axial-fan, mechanical-ventilation]
- en: kitchen exhaust hood
  zh: 廚房排煙罩
  synonyms: [kitchen hood, canopy hood]
  zhSynonyms: [抽油煙罩]
  site: [煙罩]
  mainland: [排油烟罩]
  definition: A canopy over cooking equipment that captures heat, grease and fumes.
  definitionZh: 設於煮食設備上方，收集熱氣及油煙的罩。
  related: [electrostatic-precipitator, make-up-air]
- en: electrostatic precipitator
  zh: 靜電除油煙器
  abbreviations: [ESP]
  zhSynonyms: [靜電除塵器]
  mainland: [静电油烟净化器]
  definition: An air cleaner that charges oil mist or dust and collects it on plates.
  definitionZh: 使油霧或塵粒帶電，再以極板收集的空氣淨化設備。
  related: [kitchen-exhaust-hood, air-filter]
- en: air curtain
  zh: 風幕機
  zhSynonyms: [風簾機]
  site: [風閘]
  mainland: [空气幕]
  definition: A fan unit that blows a sheet of air across a doorway to keep conditioned air in.
  definitionZh: 在門口吹出一道氣流，以減少冷氣流失的風機。
  related: [air-conditioning, cooling-load]
- en: air change rate
  zh: 換氣率
  abbreviations: [ACH]
  synonyms: [air changes per hour]
  zhSynonyms: [每小時換氣次數]
  definition: The hourly volume of ventilation air divided by the volume of the room.
  definitionZh: 每小時通風量除以房間體積所得的數值。
  related: [fresh-air, mechanical-ventilation]
- en: static pressure
  zh: 靜壓
  synonyms: [external static pressure]
  definition: The pressure that air exerts on duct walls, which a fan must develop to overcome system resistance.
  definitionZh: 空氣作用於風管壁的壓力，風機須產生足夠靜壓以克服系統阻力。
  related: [centrifugal-fan, air-duct]
- en: cooling load
  zh: 冷負荷
  zhSynonyms: [冷卻負荷, 製冷負荷]
  definition: The rate at which heat must be removed to keep a space at its design condition.
  definitionZh: 為維持空間的設計溫度及濕度而須排走熱量的速率。
  related: [refrigeration-ton, chiller]
- en: refrigeration ton
  zh: 冷噸
  abbreviations: [RT, TR]
  synonyms: [ton of refrigeration]
  definition: A unit of cooling capacity equal to about 3.517 kW.
  definitionZh: 製冷量單位，約等於3.517千瓦。
  related: [cooling-load, chiller]
- en: thermostat
  zh: 恆溫器
  zhSynonyms: [溫度控制器]
  site: [溫度掣]
  mainland: [温控器]
  definition: A control that senses temperature and operates equipment to hold a set value.
  definitionZh: 感應溫度並操作設備，以維持設定溫度的控制器。
  related: [fan-coil-unit, motorised-valve]
- en: relative humidity
  zh: 相對濕度
  abbreviations: [RH]
  definition: The water vapour in air as a percentage of the saturation amount at the same temperature.
  definitionZh: 空氣所含水汽佔同一溫度下飽和水汽量的百分比。
  related: [condensation, cooling-coil]
- en: pipe insulation
  zh: 喉管保溫
  synonyms: [lagging, pipe lagging]
  zhSynonyms: [喉管隔熱]
  site: [保溫, 豬腸膠]
  mainland: [管道保温]
  definition: Foam or fibre wrapping that limits heat transfer and stops cold pipes from sweating.
  definitionZh: 包裹喉管的泡沫或纖維物料，用以減少傳熱及防止冷管表面結露。
  related: [chilled-water-pipe, condensation]
- en: balancing valve
  zh: 平衡閥
  abbreviations: [DRV]
  synonyms: [double regulating valve, commissioning valve]
  definition: A valve with test points for setting and measuring the flow in a water circuit.
  definitionZh: 設有測試點，用以設定及量度水路流量的閥。
  related: [water-balancing, motorised-valve]
- en: motorised valve
  zh: 電動閥
  synonyms: [control valve, motorized valve]
  zhSynonyms: [電動控制閥]
  definition: A valve moved by an electric actuator in response to a control signal.
  definitionZh: 由電動執行器按控制訊號開關或調節的閥。
  related: [thermostat, direct-digital-controller]
- en: automatic air vent
  zh: 自動排氣閥
  abbreviations: [AAV]
  zhSynonyms: [自動放氣閥]
  definition: A float valve at a high point that releases air trapped in a closed water circuit.
  definitionZh: 裝於封閉水路高點，自動排出積聚空氣的浮球閥。
  related: [chilled-water-pipe, expansion-tank]
- en: pressure gauge
  zh: 壓力錶
  zhSynonyms: [壓力計, 壓力表]
  site: [磅錶]
  definition: An instrument that shows the pressure in a pipe or vessel.
  definitionZh: 顯示喉管或容器內壓力的儀錶。
  related: [chilled-water-pump, air-receiver]
- en: chemical dosing
  zh: 化學加藥
  synonyms: [chemical water treatment]
  zhSynonyms: [化學水處理]
  site: [落藥]
  definition: Adding inhibitors and biocides to circulating water to control corrosion, scale and bacteria.
  definitionZh: 在循環水加入抑制劑及殺菌劑，以控制腐蝕、水垢及細菌。
  related: [cooling-tower, legionnaires-disease]
- en: heat recovery wheel
  zh: 熱回收轉輪
  synonyms: [thermal wheel, enthalpy wheel]
  zhSynonyms: [熱輪]
  mainland: [转轮热回收器]
  definition: A rotating matrix that uses cool exhaust air to pre-treat incoming outdoor air.
  definitionZh: 利用較冷的排風預先處理鮮風的旋轉式熱交換器。
  related: [primary-air-unit, exhaust-air]
- en: lift
  zh: 升降機
  synonyms: [elevator]
  zhSynonyms: [電梯]
  site: [𨋢, 軚]
  chapter: "618"
  definition: A powered machine that carries people or goods between levels in a guided car or platform.
  definitionZh: 以沿導軌運行的機廂或平台，在不同樓層之間運載人或貨物的機器。
  related: [lift-car, lift-shaft, use-permit]
- en: escalator
  zh: 自動梯
  zhSynonyms: [扶手電梯, 自動扶梯]
  site: [扶手梯, 行人電梯]
  chapter: "618"
  definition: A continuously moving stairway that carries people between floors.
  definitionZh: 連續運行，在樓層之間運載乘客的活動梯級。
  related: [passenger-conveyor, comb-plate, registered-escalator-contractor]
- en: passenger conveyor
  zh: 乘客輸送機
  synonyms: [travelator, moving walkway]
  zhSynonyms: [自動行人道]
  mainland: [自动人行道]
  definition: A level or gently sloping moving surface that carries pedestrians.
  definitionZh: 以水平或緩斜的活動踏面運載行人的設備。
  related: [escalator, comb-plate]
- en: passenger lift
  zh: 載客升降機
  zhSynonyms: [乘客升降機]
  site: [客𨋢]
  mainland: [客梯, 乘客电梯]
  definition: A lift designed mainly to carry people.
  definitionZh: 主要為運載乘客而設計的升降機。
  related: [lift, goods-lift]
- en: goods lift
  zh: 載貨升降機
  synonyms: [freight lift, cargo lift]
  site: [貨𨋢]
  mainland: [货梯]
  chapter: "618"
  definition: A lift intended for goods and the people who handle them.
  definitionZh: 用以運載貨物及處理貨物人員的升降機。
  related: [service-lift, rated-load]
- en: service lift
  zh: 載物升降機
  synonyms: [dumbwaiter]
  site: [餐𨋢]
  mainland: [杂物电梯]
  chapter: "618"
  definition: A small lift for food, documents or other goods, in which people may not ride.
  definitionZh: 運送食物、文件等物件而不得載人的小型升降機。
  related: [goods-lift, lift]
- en: machine-room-less lift
  zh: 無機房升降機
  abbreviations: [MRL]
  site: [無機房𨋢]
  mainland: [无机房电梯]
  definition: A traction lift whose machine is inside the shaft, so that it needs no separate machine room.
  definitionZh: 曳引機設於井道內，無須獨立機房的升降機。
  related: [traction-lift, lift-machine-room]
- en: hydraulic lift
  zh: 液壓升降機
  zhSynonyms: [油壓升降機]
  site: [油壓𨋢]
  mainland: [液压电梯]
  definition: A lift raised by an oil-driven ram, used for short travel.
  definitionZh: 以油壓柱塞推動，適用於短行程的升降機。
  related: [traction-lift, goods-lift]
- en: traction lift
  zh: 曳引式升降機
  synonyms: [electric lift]
  mainland: [曳引电梯]
  definition: A lift whose car and counterweight hang on ropes driven by friction on a sheave.
  definitionZh: 機廂及對重以纜索懸掛，靠曳引輪摩擦力驅動的升降機。
  related: [traction-machine, suspension-rope, counterweight]
- en: vertical lifting platform
  zh: 垂直升降台
  synonyms: [platform lift, wheelchair lift]
  zhSynonyms: [輪椅升降台]
  mainland: [无障碍升降平台]
  definition: A slow, short-travel platform that takes wheelchair users past a change of level.
  definitionZh: 供輪椅使用者跨越高低差的低速短行程升降平台。
  related: [stairlift, lift]
- en: stairlift
  zh: 樓梯升降機
  synonyms: [inclined platform lift]
  mainland: [座椅电梯]
  definition: A seat or wheelchair platform that travels on a rail along a stair.
  definitionZh: 沿樓梯導軌運行的座椅或輪椅平台。
  related: [vertical-lifting-platform, lift]
- en: mechanized vehicle parking system
  zh: 機械化泊車系統
  synonyms: [automated parking system, mechanised parking]
  zhSynonyms: [自動泊車系統]
  mainland: [机械式停车设备, 立体车库]
  chapter: "618"
  definition: Powered equipment that moves vehicles to and from stacked parking positions.
  definitionZh: 以動力把車輛運往及運離多層泊位的設備。
  related: [lift, use-permit]
- en: lift car
  zh: 升降機機廂
  synonyms: [elevator car, lift cabin]
  zhSynonyms: [機廂]
  mainland: [轿厢]
  definition: The enclosure of a lift in which passengers or goods travel.
  definitionZh: 升降機內運載乘客或貨物的廂體。
  related: [car-door, guide-rail]
- en: lift shaft
  zh: 升降機槽
  synonyms: [lift well, hoistway, liftway, elevator shaft]
  zhSynonyms: [升降機井道, 電梯槽, 電梯井, 升降機井]
  site: [𨋢槽, 軚槽]
  mainland: [电梯井, 井道]
  definition: The vertical enclosure in which a lift car and counterweight travel.
  definitionZh: 供升降機機廂及對重上下運行的垂直圍封空間。
  related: [lift-pit, landing-door, guide-rail]
- en: lift pit
  zh: 升降機槽底坑
  zhSynonyms: [升降機井底, 井道底坑]
  site: [𨋢底, 𨋢氹]
  mainland: [电梯底坑]
  definition: The part of a lift shaft below the lowest landing, which holds the buffers.
  definitionZh: 升降機槽內低於最底層站的部分，內設緩衝器。
  related: [lift-shaft, buffer]
- en: lift machine room
  zh: 升降機機房
  abbreviations: [LMR]
  synonyms: [lift motor room]
  site: [𨋢機房]
  mainland: [电梯机房]
  definition: The room, usually above the shaft, that houses a lift's machine, controller and governor.
  definitionZh: 安放曳引機、控制櫃及限速器的房間，通常位於升降機槽上方。
  related: [traction-machine, lift-controller]
- en: landing door
  zh: 層站門
  synonyms: [lift landing door]
  zhSynonyms: [外門]
  site: [𨋢門, 外𨋢門]
  mainland: [层门, 厅门]
  definition: The door at each floor that closes off the lift shaft while the car is elsewhere.
  definitionZh: 設於每層，在機廂不在該層時封閉升降機槽的門。
  related: [car-door, door-interlock]
- en: car door
  zh: 機廂門
  synonyms: [lift car door]
  zhSynonyms: [內門]
  mainland: [轿门]
  definition: The powered door on a lift car, which also drives the landing door open.
  definitionZh: 裝於機廂的電動門，開啟時同時帶動層站門。
  related: [landing-door, lift-car]
- en: counterweight
  zh: 對重
  synonyms: [counterbalance weight]
  zhSynonyms: [對重裝置, 平衡重, 配重]
  site: [鉈, 秤鉈]
  definition: A mass that balances a lift car, or the load on a crane or excavator.
  definitionZh: 用以平衡升降機機廂，或起重機及挖土機負載的重物。
  related: [traction-lift, counter-jib]
- en: guide rail
  zh: 導軌
  synonyms: [lift guide rail]
  site: [路軌]
  definition: A machined steel rail that keeps a lift car or counterweight on its path.
  definitionZh: 引導升降機機廂或對重運行的加工鋼軌。
  related: [safety-gear, lift-shaft]
- en: suspension rope
  zh: 懸吊纜索
  synonyms: [lift rope, hoisting rope]
  site: [𨋢纜]
  mainland: [曳引钢丝绳]
  definition: One of the steel wire ropes from which a lift car and counterweight hang.
  definitionZh: 懸掛升降機機廂及對重的鋼絲纜索。
  related: [traction-sheave, wire-rope]
- en: traction machine
  zh: 曳引機
  synonyms: [lift machine, driving machine]
  zhSynonyms: [驅動機]
  definition: The motor, brake and sheave that drive a roped lift.
  definitionZh: 由電動機、制動器及曳引輪組成的升降機驅動裝置。
  related: [traction-sheave, lift-machine-room]
- en: traction sheave
  zh: 曳引輪
  synonyms: [drive sheave]
  site: [纜轆]
  definition: The grooved wheel that drives lift ropes by friction.
  definitionZh: 靠摩擦力帶動升降機纜索的有槽輪。
  related: [traction-machine, suspension-rope]
- en: overspeed governor
  zh: 限速器
  synonyms: [governor]
  chapter: "470"
  definition: A device that stops the machine and triggers the safety gear when a lift runs too fast.
  definitionZh: 升降機超速時停止驅動機並觸發安全鉗的裝置。
  related: [safety-gear, rated-speed]
- en: safety gear
  zh: 安全鉗
  chapter: "470"
  definition: A mechanical brake that grips the guides to stop an overspeeding or falling lift car.
  definitionZh: 在機廂超速或下墮時夾緊導軌使其停下的機械裝置。
  related: [overspeed-governor, guide-rail]
- en: buffer
  zh: 緩衝器
  synonyms: [lift buffer]
  definition: A spring or oil device in the pit that cushions a car or counterweight that overtravels.
  definitionZh: 設於底坑的彈簧或油壓裝置，在機廂或對重越程時吸收衝擊。
  related: [lift-pit, counterweight]
- en: travelling cable
  zh: 隨行電纜
  synonyms: [trailing cable]
  definition: The flexible cable hanging under a lift car that carries its power and signals.
  definitionZh: 懸於機廂下方，為其傳送電力及訊號的軟電纜。
  related: [lift-car, lift-controller]
- en: lift controller
  zh: 升降機控制櫃
  synonyms: [lift control panel]
  mainland: [电梯控制柜]
  definition: The cabinet that handles calls and controls a lift's motion, doors and safety circuit.
  definitionZh: 處理召喚並控制升降機運行、開關門及安全電路的電櫃。
  related: [lift-machine-room, destination-control-system]
- en: door interlock
  zh: 門聯鎖裝置
  synonyms: [door locking device]
  zhSynonyms: [門鎖裝置]
  definition: A lock and contact that holds a landing door shut and stops the lift from moving unless it is locked.
  definitionZh: 鎖緊層站門，並在門未鎖妥時阻止升降機運行的鎖及觸點。
  related: [landing-door, unintended-car-movement-protection]
- en: rated load
  zh: 額定負載
  synonyms: [contract load]
  mainland: [额定载重量]
  chapter: "618"
  definition: The greatest load that a lift is designed to carry in normal service.
  definitionZh: 升降機按設計在正常使用時可運載的最大負載。
  related: [rated-speed, lift-car]
- en: rated speed
  zh: 額定速度
  synonyms: [contract speed]
  chapter: "618"
  definition: The speed at which a lift or escalator is designed to run.
  definitionZh: 升降機或自動梯的設計運行速度。
  related: [rated-load, overspeed-governor]
- en: unintended car movement protection
  zh: 防止機廂不正常移動裝置
  abbreviations: [UCMP]
  mainland: [轿厢意外移动保护装置]
  definition: A device that stops a lift car if it moves away from a landing with its doors open.
  definitionZh: 在機廂門未關而機廂離開層站時將其制停的裝置。
  related: [lift-modernisation, door-interlock]
- en: automatic rescue device
  zh: 自動拯救裝置
  abbreviations: [ARD]
  mainland: [停电自动平层装置]
  definition: A battery unit that takes a lift to a floor and opens its doors after a power failure.
  definitionZh: 停電時以電池把升降機駛至層站並開門的裝置。
  related: [lift-entrapment, lift-modernisation]
- en: destination control system
  zh: 目的樓層控制系統
  synonyms: [destination dispatch]
  mainland: [目的层派梯系统]
  definition: Lift control in which passengers choose their floor in the lobby and are assigned a car.
  definitionZh: 乘客在大堂先選擇樓層，再由系統編配升降機的控制方式。
  related: [lift-controller, passenger-lift]
- en: comb plate
  zh: 梳齒板
  definition: The toothed plate at each end of an escalator that meshes with the step grooves.
  definitionZh: 位於自動梯兩端，與梯級坑紋嚙合的齒狀板。
  related: [escalator-step, escalator]
- en: skirt panel
  zh: 圍裙板
  synonyms: [escalator skirting]
  zhSynonyms: [裙板]
  definition: The smooth vertical panel beside escalator steps, often fitted with a deflector brush.
  definitionZh: 自動梯梯級兩旁的光滑垂直板，通常裝有防夾毛刷。
  related: [escalator-step, comb-plate]
- en: escalator step
  zh: 自動梯梯級
  definition: One of the grooved treads that a chain draws round an escalator.
  definitionZh: 由鏈條帶動，在自動梯循環運行的有坑紋踏板。
  related: [comb-plate, skirt-panel]
- en: registered lift contractor
  zh: 註冊升降機承辦商
  site: [𨋢公司]
  chapter: "618"
  definition: A firm registered with EMSD to install, maintain, alter and demolish lifts.
  definitionZh: 向機電工程署註冊，可安裝、保養、更改及拆卸升降機的公司。
  related: [registered-lift-engineer, lift-works]
- en: registered lift engineer
  zh: 註冊升降機工程師
  abbreviations: [RLE]
  chapter: "618"
  definition: An engineer registered to examine lifts and certify that they are in safe working order.
  definitionZh: 獲註冊檢驗升降機並證明其處於安全操作狀態的工程師。
  related: [use-permit, registered-lift-worker]
- en: registered lift worker
  zh: 註冊升降機工程人員
  chapter: "618"
  definition: A tradesperson registered to carry out or supervise specified kinds of lift works.
  definitionZh: 獲註冊進行或監督指明種類升降機工程的技術人員。
  related: [registered-lift-contractor, lift-works]
- en: registered escalator contractor
  zh: 註冊自動梯承辦商
  chapter: "618"
  definition: A firm registered with EMSD to install, maintain, alter and demolish escalators.
  definitionZh: 向機電工程署註冊，可安裝、保養、更改及拆卸自動梯的公司。
  related: [escalator, registered-lift-contractor]
- en: use permit
  zh: 准用證
  synonyms: [lift permit, lift use permit]
  site: [𨋢紙]
  chapter: "618"
  definition: The permit, issued by EMSD after examination, that must be in force and displayed for a lift or escalator to be used.
  definitionZh: 機電工程署在檢驗後發出的許可證，升降機或自動梯須持有效證件並予以展示方可使用。
  related: [registered-lift-engineer, responsible-person]
- en: lift works
  zh: 升降機工程
  chapter: "618"
  definition: Work to install, commission, examine, maintain, repair, alter or demolish a lift.
  definitionZh: 安裝、試運行、檢驗、保養、修理、更改或拆卸升降機的工作。
  related: [registered-lift-contractor, major-alteration]
- en: major alteration
  zh: 主要更改
  chapter: "618"
  definition: A significant change to a lift or escalator, such as a new rated load, after which examination and a resumption permit are needed.
  definitionZh: 升降機或自動梯的重大改動，例如改變額定負載，其後須經檢驗並取得復用證。
  related: [lift-works, lift-modernisation]
- en: lift modernisation
  zh: 優化升降機
  synonyms: [lift modernization]
  zhSynonyms: [升降機現代化]
  mainland: [电梯改造]
  definition: Upgrading an old lift with current safety devices, drives and controls.
  definitionZh: 為舊式升降機加裝或更換現代的安全裝置、驅動及控制系統。
  related: [unintended-car-movement-protection, major-alteration]
- en: Lifts and Escalators Ordinance
  zh: 升降機及自動梯條例
  abbreviations: [LEO]
  synonyms: [Cap. 618]
  definition: The law on the safety of lifts and escalators and the registration of those who work on them.
  definitionZh: 規管升降機及自動梯安全，以及有關從業員註冊的法例。
  related: [use-permit, responsible-person]
- en: lift entrapment
  zh: 升降機困人
  synonyms: [passenger entrapment, man trap]
  site: [困𨋢]
  mainland: [电梯困人]
  definition: An incident in which passengers are shut in a stalled lift until released.
  definitionZh: 乘客被困於停止運行的升降機內，須待救援的事故。
  related: [automatic-rescue-device, registered-lift-worker]
- en: responsible person
  zh: 負責人
  abbreviations: [RP]
  chapter: "618"
  definition: The owner or manager of a lift or escalator, who must arrange its maintenance and examination.
  definitionZh: 升降機或自動梯的擁有人或管理人，須安排其保養及檢驗。
  related: [use-permit, lifts-and-escalators-ordinance]
- en: town gas
  zh: 煤氣
  synonyms: [Towngas]
  mainland: [人工煤气]
  definition: Manufactured gas, rich in hydrogen and methane, that is piped to most gas customers in Hong Kong.
  definitionZh: 主要含氫及甲烷的人造燃氣，經管道供應給香港大部分氣體用戶。
  related: [liquefied-petroleum-gas, gas-riser]
- en: liquefied petroleum gas
  zh: 石油氣
  abbreviations: [LPG]
  zhSynonyms: [液化石油氣]
  mainland: [液化气]
  definition: Butane and propane stored as liquid under pressure. Its vapour is heavier than air and collects in low places.
  definitionZh: 加壓成液態貯存的丁烷及丙烷，其氣體較空氣重，會積聚於低處。
  related: [lpg-cylinder, town-gas]
- en: Gas Authority
  zh: 氣體安全監督
  definition: The public officer, the Director of Electrical and Mechanical Services, who enforces the Gas Safety Ordinance.
  definitionZh: 負責執行《氣體安全條例》的公職人員，由機電工程署署長出任。
  related: [registered-gas-contractor, electrical-and-mechanical-services-department]
- en: registered gas contractor
  zh: 註冊氣體工程承辦商
  abbreviations: [RGC]
  definition: A business registered with the Gas Authority to undertake gas installation work.
  definitionZh: 向氣體安全監督註冊，可承辦氣體裝置工程的商號。
  related: [registered-gas-installer, gas-authority]
- en: registered gas installer
  zh: 註冊氣體裝置技工
  abbreviations: [RGI]
  site: [煤氣師傅]
  definition: A person registered to carry out particular classes of work on gas pipes and appliances.
  definitionZh: 獲註冊進行指定類別氣體喉管及用具工程的人。
  related: [registered-gas-contractor, gas-soundness-test]
- en: gas meter
  zh: 氣體錶
  zhSynonyms: [煤氣錶]
  mainland: [燃气表]
  definition: An instrument that records the volume of gas supplied to a customer.
  definitionZh: 記錄用戶用氣量的儀錶。
  related: [gas-riser, town-gas]
- en: gas riser
  zh: 煤氣立管
  synonyms: [gas service riser]
  zhSynonyms: [氣體立管, 上給供氣分喉]
  mainland: [燃气立管]
  definition: A vertical pipe, usually on an outside wall, that supplies gas to the floors of a building.
  definitionZh: 向大廈各層供氣的垂直喉管，通常敷設於外牆。
  related: [gas-meter, town-gas, riser]
- en: gas water heater
  zh: 氣體熱水爐
  zhSynonyms: [煤氣熱水爐]
  mainland: [燃气热水器]
  definition: An appliance that burns gas to heat water as it flows.
  definitionZh: 燃燒氣體以即時加熱水流的用具。
  related: [room-sealed-appliance, flue-aperture]
- en: room-sealed appliance
  zh: 密封式氣體用具
  synonyms: [balanced flue appliance]
  zhSynonyms: [密封式熱水爐]
  definition: A gas appliance that takes its combustion air from outside and discharges its fumes outside.
  definitionZh: 由室外抽取助燃空氣，並把廢氣排出室外的氣體用具。
  related: [gas-water-heater, flue]
- en: flue
  zh: 煙道
  synonyms: [flue pipe]
  chapter: 123Q
  definition: A passage that carries combustion products from an appliance to the open air.
  definitionZh: 把用具的燃燒廢氣排至室外的通道。
  related: [flue-aperture, boiler]
- en: flue aperture
  zh: 煙道孔口
  zhSynonyms: [熱水爐孔口]
  definition: An opening formed in an external wall for the flue of a room-sealed gas water heater.
  definitionZh: 在外牆預留，供密封式氣體熱水爐安裝煙道的孔口。
  related: [gas-water-heater, flue]
- en: gas pressure regulator
  zh: 氣體調壓器
  synonyms: [gas governor, gas regulator]
  zhSynonyms: [調壓器]
  mainland: [燃气调压器]
  definition: A valve that reduces gas to a steady working pressure.
  definitionZh: 把氣體壓力降至穩定工作壓力的閥。
  related: [lpg-cylinder, gas-meter]
- en: gas soundness test
  zh: 氣密測試
  synonyms: [gas tightness test]
  mainland: [燃气严密性试验]
  definition: A check that gas pipework holds pressure without leaking before it is used.
  definitionZh: 在使用前檢查氣體喉管能否保持壓力而不洩漏的測試。
  related: [purging, registered-gas-installer]
- en: purging
  zh: 驅氣
  synonyms: [gas purging]
  mainland: [置换, 吹扫]
  definition: Displacing air or fuel gas from a pipe so that no explosive mixture remains.
  definitionZh: 排走喉管內的空氣或燃氣，避免留下爆炸性混合物。
  related: [gas-soundness-test, town-gas]
- en: LPG cylinder
  zh: 石油氣瓶
  site: [石油氣罐]
  mainland: [液化气钢瓶]
  definition: A portable refillable pressure container for liquefied petroleum gas.
  definitionZh: 盛載石油氣，可重複充裝的可攜式壓力容器。
  related: [liquefied-petroleum-gas, gas-pressure-regulator]
- en: building management system
  zh: 樓宇管理系統
  abbreviations: [BMS, BAS, CCMS]
  synonyms: [building automation system, central control and monitoring system]
  zhSynonyms: [中央控制及監察系統, 屋宇管理系統]
  mainland: [楼宇自控系统]
  definition: A computer network that monitors and controls a building's plant and logs its alarms and energy use.
  definitionZh: 監察及控制大廈設備，並記錄警報和能源用量的電腦網絡。
  related: [direct-digital-controller, retro-commissioning]
- en: direct digital controller
  zh: 直接數碼控制器
  abbreviations: [DDC]
  mainland: [直接数字控制器]
  definition: A programmable field controller that reads sensors and drives valves, dampers and motors.
  definitionZh: 讀取感應器數據並操作閥門、風閘及電動機的可編程現場控制器。
  related: [building-management-system, motorised-valve]
- en: closed-circuit television
  zh: 閉路電視
  abbreviations: [CCTV]
  synonyms: [surveillance camera]
  site: [天眼]
  mainland: [视频监控系统]
  definition: Cameras, recorders and monitors on a private network for watching premises.
  definitionZh: 以專用網絡連接攝影機、錄影機及顯示屏的監察系統。
  related: [extra-low-voltage, access-control-system]
- en: access control system
  zh: 出入管制系統
  abbreviations: [ACS]
  synonyms: [card access system]
  zhSynonyms: [門禁系統]
  definition: Readers and electric locks that admit only authorised people.
  definitionZh: 以讀卡器及電鎖限制只有獲授權人士進出的系統。
  related: [door-phone, burglar-alarm]
- en: public address system
  zh: 廣播系統
  abbreviations: [PA]
  synonyms: [PA system]
  zhSynonyms: [公共廣播系統, 擴音系統]
  definition: Microphones, amplifiers and loudspeakers for announcements throughout a building.
  definitionZh: 由傳聲器、擴音機及揚聲器組成，供全幢大廈廣播的系統。
  related: [extra-low-voltage, audio-visual-advisory-system]
- en: door phone
  zh: 門口對講機
  synonyms: [intercom, video door phone]
  zhSynonyms: [對講系統]
  mainland: [楼宇对讲]
  definition: A system that lets occupants speak to visitors at the entrance and release the door.
  definitionZh: 讓住戶與入口的訪客通話及遙控開門的系統。
  related: [access-control-system, extra-low-voltage]
- en: burglar alarm
  zh: 防盜警報系統
  synonyms: [intruder alarm]
  site: [防盜警鐘]
  mainland: [入侵报警系统]
  definition: Door contacts and motion detectors that signal an unauthorised entry.
  definitionZh: 以門磁及動態感應器偵測擅自闖入並發出警報的系統。
  related: [closed-circuit-television, access-control-system]
- en: structured cabling
  zh: 結構化佈線
  synonyms: [data cabling, LAN cabling]
  mainland: [综合布线]
  definition: A standardised network of data cables, patch panels and outlets in a building.
  definitionZh: 建築物內由數據線、配線架及插座組成的標準化網絡。
  related: [optical-fibre, equipment-rack]
- en: optical fibre
  zh: 光纖
  synonyms: [fibre optic cable]
  zhSynonyms: [光纖電纜, 光纜]
  definition: A fine glass strand that carries data as light over long distances.
  definitionZh: 以光訊號長距離傳送數據的幼細玻璃纖維。
  related: [structured-cabling, telecommunications-and-broadcasting-equipment-room]
- en: communal aerial broadcast distribution
  zh: 公共天線系統
  abbreviations: [CABD, SMATV]
  synonyms: [communal antenna]
  zhSynonyms: [大廈公共天線]
  mainland: [共用天线电视系统]
  definition: A shared aerial, amplifiers and cables that bring television and radio signals to every unit.
  definitionZh: 以共用天線、放大器及電纜把電視和電台訊號傳送至各單位的系統。
  related: [telecommunications-and-broadcasting-equipment-room, extra-low-voltage]
- en: telecommunications and broadcasting equipment room
  zh: 電訊及廣播設備室
  abbreviations: [TBE]
  synonyms: [TBE room]
  site: [電訊房]
  mainland: [电信机房]
  definition: A room provided in a building for network operators' lead-in cables and equipment.
  definitionZh: 建築物內供網絡營辦商安放引入線纜及設備的房間。
  related: [optical-fibre, communal-aerial-broadcast-distribution]
- en: car park management system
  zh: 停車場管理系統
  synonyms: [car park control system]
  definition: Barriers, readers and payment equipment that control vehicle entry and charging.
  definitionZh: 以閘機、讀卡器及繳費設備管理車輛進出和收費的系統。
  related: [access-control-system, extra-low-voltage]
- en: equipment rack
  zh: 設備機櫃
  synonyms: [server rack, 19-inch rack]
  zhSynonyms: [機櫃, 機架]
  definition: A standard frame or cabinet in which network and control equipment is mounted.
  definitionZh: 用以安裝網絡及控制設備的標準機架或櫃。
  related: [structured-cabling, uninterruptible-power-supply]
- en: Building Energy Code
  zh: 建築物能源效益守則
  abbreviations: [BEC]
  zhSynonyms: [屋宇裝備裝置能源效益實務守則]
  definition: EMSD's minimum efficiency standards for lighting, electrical, air-conditioning, and lift and escalator installations.
  definitionZh: 機電工程署就照明、電力、空調及升降機和自動梯裝置訂立的最低能源效益標準。
  related: [buildings-energy-efficiency-ordinance, lighting-power-density]
- en: Buildings Energy Efficiency Ordinance
  zh: 建築物能源效益條例
  abbreviations: [BEEO]
  synonyms: [Cap. 610]
  definition: The law that applies efficiency standards to building services in new buildings and major retrofits, and requires energy audits.
  definitionZh: 規定新建築物及主要裝修工程的屋宇裝備須符合能源效益標準，並要求進行能源審核的法例。
  related: [building-energy-code, registered-energy-assessor]
- en: registered energy assessor
  zh: 註冊能源效益評核人
  abbreviations: [REA]
  chapter: "610"
  definition: An engineer registered with EMSD to certify compliance with the Building Energy Code and carry out energy audits.
  definitionZh: 向機電工程署註冊，可核證裝置符合能源效益守則及進行能源審核的工程師。
  related: [energy-audit, form-of-compliance]
- en: energy audit
  zh: 能源審核
  mainland: [能源审计]
  chapter: "610"
  definition: A systematic review of a building's energy use that identifies ways to save energy.
  definitionZh: 有系統地檢視建築物的能源使用情況，以找出節能機會。
  related: [registered-energy-assessor, energy-utilisation-index]
- en: certificate of compliance registration
  zh: 遵行規定登記證明書
  abbreviations: [COCR]
  chapter: "610"
  definition: The certificate that EMSD issues for a new building after the developer's stage two energy efficiency declaration.
  definitionZh: 發展者作出能源效益次階段聲明後，機電工程署就新建築物發出的證明書。
  related: [form-of-compliance, buildings-energy-efficiency-ordinance]
- en: form of compliance
  zh: 遵行規定表格
  abbreviations: [FOC]
  chapter: "610"
  definition: The form by which a registered energy assessor certifies that major retrofitting works meet the Building Energy Code.
  definitionZh: 註冊能源效益評核人用以證明主要裝修工程符合能源效益守則的表格。
  related: [major-retrofitting-works, registered-energy-assessor]
- en: major retrofitting works
  zh: 主要裝修工程
  abbreviations: [MRW]
  chapter: "610"
  definition: Addition or replacement of building services on a scale that brings it under the energy efficiency law.
  definitionZh: 規模達到受能源效益法例規管的屋宇裝備加裝或更換工程。
  related: [form-of-compliance, building-energy-code]
- en: central building services installation
  zh: 中央屋宇裝備裝置
  abbreviations: [CBSI]
  chapter: "610"
  definition: Building services that serve a building generally rather than a single unit.
  definitionZh: 為建築物整體而非單一單位服務的屋宇裝備裝置。
  related: [energy-audit, building-services]
- en: energy utilisation index
  zh: 能源使用指數
  abbreviations: [EUI]
  synonyms: [energy utilization index, energy use intensity]
  mainland: [单位面积能耗]
  definition: A building's yearly energy use per unit of floor area.
  definitionZh: 建築物每單位樓面面積的全年能源用量。
  related: [energy-audit, retro-commissioning]
- en: coefficient of performance
  zh: 效能系數
  abbreviations: [COP]
  zhSynonyms: [性能系數]
  definition: The cooling or heating output of a machine divided by its power input.
  definitionZh: 機器的製冷量或製熱量與輸入功率之比。
  related: [chiller, heat-pump]
- en: lighting power density
  zh: 照明功率密度
  abbreviations: [LPD]
  definition: The installed lighting power per unit of floor area, in watts per square metre.
  definitionZh: 每單位樓面面積的照明裝置功率，以每平方米瓦數表示。
  related: [building-energy-code, illuminance]
- en: photovoltaic system
  zh: 太陽能光伏系統
  abbreviations: [PV]
  synonyms: [solar panel, solar PV]
  zhSynonyms: [太陽能發電系統, 太陽能板]
  mainland: [光伏发电系统]
  definition: Panels and inverters that turn sunlight into electricity.
  definitionZh: 以光伏板及逆變器把陽光轉化為電力的系統。
  related: [inverter, feed-in-tariff]
- en: inverter
  zh: 逆變器
  definition: Electronic equipment that converts direct current to alternating current.
  definitionZh: 把直流電轉換為交流電的電子設備。
  related: [photovoltaic-system, uninterruptible-power-supply]
- en: feed-in tariff
  zh: 上網電價
  abbreviations: [FiT]
  definition: The rate that a power company pays for electricity from a customer's grid-connected solar or wind system.
  definitionZh: 電力公司向客戶購買其接駁電網的太陽能或風能系統所產電力的價格。
  related: [photovoltaic-system, electricity-supplier]
- en: energy label
  zh: 能源標籤
  synonyms: [energy efficiency label]
  mainland: [能效标识]
  definition: A label that grades an appliance's efficiency, Grade 1 being the best.
  definitionZh: 標示電器能源效益級別的標籤，以第1級為最佳。
  related: [coefficient-of-performance, split-type-air-conditioner]
- en: retro-commissioning
  zh: 重新校驗
  abbreviations: [RCx]
  mainland: [既有建筑调适]
  definition: Checking and tuning the systems of an existing building to restore efficient operation.
  definitionZh: 檢查及調校現有建築物的系統，使其回復高效運作。
  related: [energy-audit, building-management-system]
- en: testing and commissioning
  zh: 測試及調試
  abbreviations: [T&C]
  synonyms: [commissioning]
  zhSynonyms: [測試及校驗, 測試及運作]
  site: [試機, 較機]
  mainland: [系统调试]
  definition: Checking, running and adjusting installed systems to prove that they perform as designed.
  definitionZh: 檢查、運行及調校已安裝的系統，以證明其性能符合設計。
  related: [air-balancing, site-acceptance-test, operation-and-maintenance-manual]
- en: factory acceptance test
  zh: 廠內驗收測試
  abbreviations: [FAT]
  synonyms: [factory test]
  site: [廠驗]
  mainland: [出厂验收试验]
  definition: A witnessed test of equipment at the maker's works before delivery.
  definitionZh: 設備付運前在製造廠進行的見證測試。
  related: [site-acceptance-test, testing-and-commissioning]
- en: site acceptance test
  zh: 現場驗收測試
  abbreviations: [SAT]
  zhSynonyms: [工地驗收測試]
  definition: A witnessed test that installed equipment works correctly in its final position.
  definitionZh: 證明設備在現場安裝後運作正常的見證測試。
  related: [factory-acceptance-test, testing-and-commissioning]
- en: air balancing
  zh: 風量平衡
  site: [較風]
  definition: Measuring and adjusting dampers until each outlet delivers its design airflow.
  definitionZh: 量度風量及調校風閘，使每個風口達到設計風量。
  related: [volume-control-damper, water-balancing]
- en: water balancing
  zh: 水量平衡
  synonyms: [hydronic balancing]
  mainland: [水力平衡]
  definition: Adjusting valves until each branch of a water circuit receives its design flow.
  definitionZh: 調校閥門，使水路各支管達到設計流量。
  related: [balancing-valve, air-balancing]
- en: duct leakage test
  zh: 風管漏風測試
  synonyms: [air leakage test]
  mainland: [漏风量测试]
  definition: A test that pressurises a sealed length of duct and measures the air that escapes.
  definitionZh: 向封閉的一段風管加壓並量度漏風量的測試。
  related: [air-duct, static-pressure]
- en: insulation resistance test
  zh: 絕緣電阻測試
  synonyms: [megger test, IR test]
  zhSynonyms: [絕緣測試]
  definition: A test that applies a high d.c. voltage to a dead circuit to check its insulation.
  definitionZh: 向已斷電的電路施加直流高電壓，以檢查其絕緣的測試。
  related: [continuity-test, earth-leakage]
- en: continuity test
  zh: 連續性測試
  mainland: [导通测试]
  definition: A low-resistance measurement that confirms a protective conductor or ring circuit is unbroken.
  definitionZh: 量度低電阻以確認保護導體或環形電路沒有中斷的測試。
  related: [circuit-protective-conductor, polarity-test]
- en: polarity test
  zh: 極性測試
  definition: A check that conductors reach the right terminals and that single-pole switches are in the phase conductor.
  definitionZh: 檢查導體接駁正確終端，以及單極開關裝於相導體的測試。
  related: [continuity-test, phase-conductor]
- en: earth fault loop impedance
  zh: 接地故障環路阻抗
  abbreviations: [Zs]
  synonyms: [loop impedance]
  mainland: [接地故障回路阻抗]
  definition: The impedance of the path taken by an earth fault current, which decides how fast protection operates.
  definitionZh: 接地故障電流所經路徑的阻抗，決定保護器件動作的快慢。
  related: [earthing, circuit-protective-conductor]
- en: operation and maintenance manual
  zh: 操作及保養手冊
  synonyms: [O&M manual]
  zhSynonyms: [操作及維修手冊]
  mainland: [运维手册]
  definition: The handover document that explains how to run and service installed systems.
  definitionZh: 交付工程時提交，說明如何操作及保養各系統的文件。
  related: [testing-and-commissioning, preventive-maintenance]
- en: preventive maintenance
  zh: 預防性保養
  abbreviations: [PPM]
  synonyms: [planned maintenance]
  zhSynonyms: [預防性維修]
  mainland: [预防性维护]
  definition: Scheduled inspection and servicing meant to stop breakdowns from happening.
  definitionZh: 為避免故障而按計劃進行的檢查及保養。
  related: [operation-and-maintenance-manual, building-management-system]
- en: riser
  zh: 立管
  synonyms: [riser pipe, service riser]
  zhSynonyms: [豎管, 直立喉管]
  site: [企喉]
  definition: A vertical pipe, duct or cable run that carries a service between the floors of a building.
  definitionZh: 在建築物各樓層之間垂直敷設，輸送水、氣體、空氣或電力的管線。
  related: [pipe-duct, gas-riser, wet-riser, electrical-rising-main]
- en: electrical rising main
  zh: 上升總線
  synonyms: [electrical riser, rising mains]
  definition: The busbars or cables that run up a building and feed the meters on each floor.
  definitionZh: 沿大廈垂直敷設，向各層電錶供電的匯流排或電纜。
  related: [riser, busbar-trunking, meter-room]
- en: circuit
  zh: 電路
  synonyms: [electric circuit]
  mainland: [回路]
  chapter: 406E
  definition: The conductors and equipment that are fed from one source and protected by the same fuse or circuit breaker.
  definitionZh: 由同一電源供電，並受同一熔斷器或斷路器保護的導體及設備。
  related: [final-circuit, circuit-breaker]
- en: conductor
  zh: 導體
  zhSynonyms: [導線]
  chapter: 406E
  definition: The copper or aluminium wire or bar that carries electric current.
  definitionZh: 用以傳導電流的銅線、鋁線或金屬條。
  related: [cable, phase-conductor, busbar]
- en: substation
  zh: 電力分站
  zhSynonyms: [變電站, 變壓站, 電力支站]
  chapter: 406E
  definition: Premises where electricity is transformed or switched between parts of a supply network.
  definitionZh: 供電網絡內用以變壓或開關電力的處所。
  related: [transformer-room, high-voltage]
- en: switch
  zh: 開關
  zhSynonyms: [電掣, 開關掣]
  site: [掣]
  definition: A device that makes and breaks an electric circuit in normal use.
  definitionZh: 在正常使用時接通及切斷電路的器件。
  related: [light-switch, main-switch, isolator]
- en: control panel
  zh: 控制箱
  abbreviations: [LCP]
  synonyms: [local control panel]
  zhSynonyms: [控制板, 控制櫃]
  definition: An enclosure with the switches, relays and indicators that operate an item of plant.
  definitionZh: 裝有開關、繼電器及指示燈，用以操作設備的箱。
  related: [motor-control-centre, relay]
- en: alternating current
  zh: 交流電
  abbreviations: [AC]
  definition: Current that reverses direction periodically; Hong Kong's mains supply is at 50 Hz.
  definitionZh: 方向周期性改變的電流，香港市電的頻率為50赫茲。
  related: [direct-current, three-phase-supply]
- en: direct current
  zh: 直流電
  abbreviations: [DC]
  definition: Current that flows in one direction only, as from a battery or solar panel.
  definitionZh: 只循單一方向流動的電流，例如電池或太陽能板的輸出。
  related: [alternating-current, inverter]
- en: ampere
  zh: 安培
  synonyms: [amp]
  definition: The unit of electric current, in which sockets, breakers and supplies are rated.
  definitionZh: 電流的單位，用以標示插座、斷路器及供電的額定值。
  related: [current, voltage]
- en: kilowatt
  zh: 千瓦
  abbreviations: [kW]
  definition: A unit of power equal to 1,000 watts, used for electrical load and cooling capacity.
  definitionZh: 功率單位，等於1,000瓦特，用以表示電力負載及製冷量。
  related: [kilovolt-ampere, refrigeration-ton]
- en: kilovolt-ampere
  zh: 千伏安
  abbreviations: [kVA]
  definition: The unit of apparent power, in which transformers and generators are rated.
  definitionZh: 視在功率的單位，用以標示變壓器及發電機的容量。
  related: [kilowatt, power-factor, transformer]
- en: horsepower
  zh: 馬力
  abbreviations: [HP]
  site: [匹, 匹數]
  definition: A unit of motor power, about 746 W. In Hong Kong it is also the customary size rating of a room air conditioner.
  definitionZh: 電動機功率單位，約等於746瓦特。在香港亦慣用以表示冷氣機的大小。
  related: [kilowatt, air-conditioner]
- en: approved loading
  zh: 允許負載量
  chapter: 406E
  definition: The greatest current demand that the electricity supplier has agreed for an installation.
  definitionZh: 供電商就某電力裝置批准的最高電流需求量。
  related: [maximum-demand, electricity-supplier]
- en: current-carrying capacity
  zh: 載流量
  synonyms: [ampacity]
  chapter: 406E
  definition: The current that a cable can carry continuously, as installed, without overheating.
  definitionZh: 電纜在其安裝條件下可持續承載而不致過熱的電流。
  related: [cable, voltage-drop]
- en: power failure
  zh: 停電
  synonyms: [power cut, power outage, blackout]
  zhSynonyms: [電力中斷]
  site: [冇電]
  definition: A loss of the electricity supply to an installation.
  definitionZh: 電力裝置的供電中斷。
  related: [emergency-generator, uninterruptible-power-supply]
- en: battery
  zh: 電池
  zhSynonyms: [蓄電池]
  definition: Cells that store energy chemically and deliver direct current to standby equipment and cordless tools.
  definitionZh: 以化學方式儲存能量，向後備設備及充電式工具供應直流電的裝置。
  related: [uninterruptible-power-supply, emergency-lighting]
- en: surface conduit
  zh: 明敷導管
  synonyms: [exposed conduit]
  site: [明喉]
  mainland: [明敷线管]
  definition: Conduit fixed with saddles to the face of a wall or soffit and left in view.
  definitionZh: 以喉碼固定於牆面或樓板底，外露可見的導管。
  related: [conduit, concealed-conduit]
- en: terminal block
  zh: 接線端子
  synonyms: [connector block]
  zhSynonyms: [接線座]
  mainland: [端子排]
  definition: An insulated strip of screw or spring connectors for joining wires.
  definitionZh: 設有螺絲或彈簧接點，用以接駁電線的絕緣座。
  related: [junction-box, wiring]
- en: cable tie
  zh: 索帶
  synonyms: [zip tie]
  mainland: [扎带]
  definition: A self-locking nylon or steel strap that bundles cables or fixes them to a tray.
  definitionZh: 用以捆紮電線或把電線固定於線架的自鎖尼龍帶或鋼帶。
  related: [cable-tray, cable]
- en: insulating tape
  zh: 絕緣膠布
  synonyms: [electrical tape, insulation tape]
  site: [電線膠布]
  mainland: [电工胶带]
  definition: Adhesive PVC tape for insulating and colour-marking conductors.
  definitionZh: 用以包裹導體作絕緣及顏色標記的聚氯乙烯膠布。
  related: [cable, wiring]
- en: lighting
  zh: 照明
  synonyms: [lighting installation]
  zhSynonyms: [照明裝置, 照明系統]
  definition: The luminaires, wiring and controls that provide artificial light.
  definitionZh: 提供人工光線的燈具、線路及控制裝置。
  related: [luminaire, illuminance, emergency-lighting]
- en: lighting point
  zh: 燈位
  synonyms: [light point]
  definition: A position where the fixed wiring ends for a luminaire, often the unit by which wiring is priced.
  definitionZh: 固定線路上供接駁燈具的位置，常用作電線工程的計價單位。
  related: [luminaire, light-switch]
- en: light bulb
  zh: 燈泡
  synonyms: [bulb, lamp]
  site: [燈膽]
  definition: A replaceable light source with a screw or bayonet cap.
  definitionZh: 設有螺口或卡口燈頭，可更換的光源。
  related: [luminaire, led-lighting]
- en: spotlight
  zh: 射燈
  definition: A narrow-beam luminaire that is aimed at an object or small area.
  definitionZh: 以窄光束照射物件或小範圍的燈具。
  related: [downlight, floodlight]
- en: dimmer
  zh: 調光器
  synonyms: [dimmer switch]
  site: [光暗掣]
  definition: A control that varies the light output of lamps.
  definitionZh: 調節燈光亮度的控制器。
  related: [light-switch, lighting]
- en: air conditioner
  zh: 冷氣機
  synonyms: [AC unit, room cooler]
  zhSynonyms: [空調機]
  mainland: [空调器]
  definition: A self-contained or split appliance that cools and dehumidifies a room.
  definitionZh: 為房間降溫及抽濕的一體式或分體式器具。
  related: [split-type-air-conditioner, window-type-air-conditioner]
- en: outdoor unit
  zh: 室外機
  synonyms: [condensing unit]
  site: [散熱機]
  definition: The part of a split air conditioner that holds the compressor and condenser and rejects heat outside.
  definitionZh: 分體式冷氣機內置壓縮機及冷凝器，把熱量排出室外的部分。
  related: [indoor-unit, air-conditioner-platform]
- en: indoor unit
  zh: 室內機
  definition: The part of a split air conditioner that blows room air over the evaporator coil.
  definitionZh: 分體式冷氣機把室內空氣吹過蒸發器盤管的部分。
  related: [outdoor-unit, condensate-drain]
- en: ventilation
  zh: 通風
  definition: The replacement of indoor air with outdoor air, through openings or by fans.
  definitionZh: 經開口或以風機把室內空氣換成室外空氣。
  related: [mechanical-ventilation, air-change-rate]
- en: fan
  zh: 風機
  zhSynonyms: [風扇]
  definition: A machine with a rotating impeller that moves air.
  definitionZh: 以旋轉葉輪推動空氣的機器。
  related: [centrifugal-fan, axial-fan, exhaust-fan]
- en: dehumidifier
  zh: 抽濕機
  mainland: [除湿机]
  definition: An appliance that removes water vapour from air by cooling it or passing it over a desiccant.
  definitionZh: 以冷卻或吸濕劑除去空氣中水汽的器具。
  related: [relative-humidity, condensation]
- en: range hood
  zh: 抽油煙機
  synonyms: [cooker hood]
  mainland: [吸油烟机]
  definition: A domestic fan and grease filter above a hob that extracts cooking fumes.
  definitionZh: 裝於家用爐具上方，設有風扇及隔油網以抽走油煙的器具。
  related: [kitchen-exhaust-hood, exhaust-fan]
- en: pump
  zh: 泵
  zhSynonyms: [水泵]
  definition: A machine that moves liquid through pipework by raising its pressure.
  definitionZh: 提升液體壓力，使其沿喉管流動的機器。
  related: [pump-room, booster-pump, submersible-pump]
- en: pump room
  zh: 泵房
  synonyms: [pump house]
  zhSynonyms: [水泵房]
  definition: A plant room that houses water pumps and their controls.
  definitionZh: 安放水泵及其控制設備的機房。
  related: [pump, plant-room]
- en: sensor
  zh: 感應器
  zhSynonyms: [感測器]
  mainland: [传感器]
  definition: A device that measures a condition such as temperature or pressure and sends it as a signal to a controller.
  definitionZh: 量度溫度、壓力等狀況，並把訊號傳送至控制器的器件。
  related: [actuator, direct-digital-controller]
- en: actuator
  zh: 執行器
  zhSynonyms: [驅動器]
  definition: A motor unit that moves a valve or damper in response to a control signal.
  definitionZh: 按控制訊號推動閥門或風閘的驅動裝置。
  related: [motorised-valve, sensor]
- en: gas pipe
  zh: 氣體喉管
  zhSynonyms: [煤氣喉管]
  site: [煤氣喉]
  mainland: [燃气管道]
  definition: A pipe that carries town gas or liquefied petroleum gas to meters and appliances.
  definitionZh: 把煤氣或石油氣輸送至氣體錶及用具的喉管。
  related: [gas-riser, gas-meter, gas-main]
- en: building maintenance unit
  zh: 外牆維修吊船
  abbreviations: [BMU]
  synonyms: [permanent gondola]
  zhSynonyms: [永久吊船]
  mainland: [擦窗机]
  definition: A permanent roof-mounted machine with a suspended cradle for cleaning and repairing a facade.
  definitionZh: 永久裝於天台，懸吊工作台以清潔及維修外牆的機械。
  related: [suspended-working-platform, curtain-wall]
- en: electricity
  zh: 電力
  synonyms: [electric power]
  definition: Energy supplied through cables, in Hong Kong at 220 volts single-phase or 380 volts three-phase.
  definitionZh: 經電纜供應的能源；香港的供電為單相220伏特或三相380伏特。
  related: [power-supply, cable, voltage]
- en: power supply
  zh: 電力供應
  synonyms: [electricity supply]
  zhSynonyms: [供電, 電源]
  definition: The feed of electricity to a building, a site or a machine.
  definitionZh: 向建築物、地盤或機器供應的電力。
  related: [transformer, switchboard, generator]
- en: installation
  zh: 裝置
  zhSynonyms: [安裝]
  definition: A fixed system of equipment in a building, or the work of fitting it.
  definitionZh: 建築物內固定的設備系統，亦指其安裝工作。
  related: [building-services, testing-and-commissioning]
- en: lightning rod
  zh: 避雷針
  synonyms: [finial]
  definition: A pointed metal rod on a roof that takes a lightning strike and leads it to the down conductor.
  definitionZh: 裝於屋頂的尖頭金屬桿，用以接收雷擊並把電流導向引下線。
  related: [air-termination, down-conductor, earthing]
- en: filter
  zh: 過濾器
  zhSynonyms: [隔濾器, 濾網]
  definition: A device or a layer that removes particles from air, water or oil passing through it.
  definitionZh: 隔除空氣、水或油中微粒的裝置或物料層。
  related: [filter-layer, air-filter]
- en: detector
  zh: 探測器
  zhSynonyms: [偵測器]
  definition: A device that senses smoke, heat, gas or movement and sends a signal.
  definitionZh: 感應煙霧、熱力、氣體或移動並發出訊號的裝置。
  related: [smoke-detector, gas-detector, heat-detector]
- en: gas
  zh: 氣體
  zhSynonyms: [燃氣]
  definition: Fuel supplied as town gas or liquefied petroleum gas; also any vapour that may be flammable or toxic.
  definitionZh: 以煤氣或石油氣形式供應的燃料；亦泛指可能易燃或有毒的氣體。
  related: [town-gas, liquefied-petroleum-gas]
- en: hot water
  zh: 熱水
  synonyms: [hot water supply]
  zhSynonyms: [熱水供應]
  definition: Water heated for washing and cooking by a local heater or a central plant.
  definitionZh: 由獨立熱水器或中央設備加熱，供洗滌及煮食的水。
  related: [water-heater, boiler]
- en: energy efficiency
  zh: 能源效益
  zhSynonyms: [能效]
  definition: Providing the same lighting, cooling or transport with less energy.
  definitionZh: 以較少能源提供同等的照明、冷氣或運輸服務。
  related: [energy-audit, building-energy-code]
- en: live part
  zh: 帶電部分
  chapter: 406E
  definition: A conductor or other part that carries voltage in normal use.
  definitionZh: 在正常使用時帶有電壓的導體或其他部分。
  related: [electric-shock, earthing]
- en: breaking capacity
  zh: 斷流容量
  zhSynonyms: [分斷能力]
  chapter: 406E
  definition: The highest fault current that a fuse or a circuit breaker can safely interrupt.
  definitionZh: 熔斷器或斷路器能安全切斷的最大故障電流。
  related: [circuit-breaker, fuse]
- en: main earthing terminal
  zh: 總接地終端
  mainland: [总接地端子]
  chapter: 406E
  definition: The bar at which an installation's protective and bonding conductors join its earthing conductor.
  definitionZh: 電力裝置的保護導體及接駁導體與接地導體相連的終端。
  related: [earthing, earth-electrode]
- en: underground electricity cable
  zh: 地下電纜
  synonyms: [underground cable, buried cable]
  chapter: 406H
  definition: A supply cable laid in the ground, which must be located before digging nearby.
  definitionZh: 敷設於地下的供電電纜，在附近挖掘前必須先確定其位置。
  related: [cable, excavation]
- en: heating
  zh: 供暖
  zhSynonyms: [暖氣, 採暖]
  definition: Warming rooms with hot water, electric elements or a heat pump.
  definitionZh: 以熱水、電熱元件或熱泵為房間加溫。
  related: [heat-pump, boiler, cooling]
- en: cooling
  zh: 冷卻
  zhSynonyms: [製冷, 供冷]
  definition: Removing heat from air, water or equipment.
  definitionZh: 從空氣、水或設備中帶走熱量。
  related: [chiller, cooling-tower, cooling-load]
- en: spare part
  zh: 備件
  zhSynonyms: [後備零件]
  site: [士啤]
  definition: A replacement component kept in stock, often supplied by the contractor at handover.
  definitionZh: 留作更換用的零件，通常由承建商在移交時提供。
  related: [maintenance, handover]
